/** react-native-web answers the space bar on buttons only; checkboxes and tabs need it too. */
export const pressOnSpace = (press: () => void): object => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ' || event.repeat) return;
    event.preventDefault();
    press();
  },
});
