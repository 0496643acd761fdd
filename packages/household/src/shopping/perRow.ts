/** Remembers an answer for as long as its row lives. A row keeps its identity until it changes. */
export function perRow<Row extends object, Answer>(work: (row: Row) => Answer): (row: Row) => Answer {
  const answers = new WeakMap<Row, Answer>();
  return (row) => {
    let answer = answers.get(row);
    if (answer === undefined) answers.set(row, (answer = work(row)));
    return answer;
  };
}
