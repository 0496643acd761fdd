import type { Context } from '../context';
import type { QueuedAction } from '../replica/Queue';
import type { TimeNote } from '../replica/ServerTime';
import type { Delivery, ServerCopy } from '../rows/ServerCopy';
import type { Setback } from '../types/replica';
import {
  actionName,
  decodeAction,
  decodeSetback,
  encodeAction,
  encodeSetback,
  setbackName,
} from './queueRecords';
import { RowLog } from './RowLog';
import { Shelf, type FoundRecord, type NewRecord } from './Shelf';
import { WriteLane } from './WriteLane';

const TIME_NOTE = 'note/time';

const ofKind = (records: readonly FoundRecord[], kind: string) =>
  records.filter(({ name }) => name.startsWith(`${kind}/`));

const idsOfKind = (names: readonly string[], kind: string) =>
  names.flatMap((name) => (name.startsWith(`${kind}/`) ? name.slice(kind.length + 1) : []));

const queueIn = (found: readonly FoundRecord[]) => ({
  actions: ofKind(found, 'action').flatMap((record) => decodeAction(record) ?? []),
  setbacks: ofKind(found, 'setback').flatMap((record) => decodeSetback(record) ?? []),
});

/**
 * One replica in storage. A new action has a lane to itself, so it never waits for a large write. Everything else
 * is written in the order asked for, which is what keeps an action stored until its outcome is.
 */
export class ReplicaStore {
  onFailingChange = () => {};
  private readonly shelf: Shelf;
  private readonly log: RowLog;
  private readonly actionLane: WriteLane;
  private readonly lane: WriteLane;
  private readonly unsaved = new Map<string, NewRecord>();
  private readonly sentByOthers: string[] = [];
  private mayTidy = true;

  constructor(
    private readonly context: Context,
    private readonly scope: string,
  ) {
    this.shelf = new Shelf(context.storage, scope);
    this.log = new RowLog(this.shelf, context.newId);
    this.actionLane = new WriteLane(context.clock, () => this.onFailingChange());
    this.lane = new WriteLane(context.clock, () => this.onFailingChange());
  }

  get failing(): boolean {
    return this.actionLane.failing || this.lane.failing;
  }

  async load() {
    const { found } = await this.shelf.scan();
    const brokenActions = ofKind(found, 'action').filter((record) => !decodeAction(record));
    const broken = [...brokenActions, ...ofKind(found, 'setback').filter((record) => !decodeSetback(record))];
    if (broken.length > 0) void this.lane.add(() => this.shelf.remove(broken.map(({ name }) => name)));
    return {
      ...queueIn(found),
      copy: this.log.load(ofKind(found, 'rows')),
      time: found.find(({ name }) => name === TIME_NOTE)?.parts[0] as Partial<TimeNote> | undefined,
      damagedActions: brokenActions.filter((record) => record.allThere).length,
    };
  }

  scan() {
    return this.shelf.scan();
  }

  /** What a scan says that other tabs have stored and removed. Its rows must be merged in the same step. */
  newsIn({ found, gone }: Awaited<ReturnType<Shelf['scan']>>, epoch: string | null) {
    const { deliveries, missedRows } = this.log.absorb(ofKind(found, 'rows'), gone, epoch);
    this.sentByOthers.push(...idsOfKind(gone, 'action'));
    return {
      ...queueIn(found),
      deliveries,
      // An action whose outcome this tab has not seen stays on its screen. Sending it again does no harm.
      goneActions: missedRows ? [] : this.sentByOthers.splice(0),
      goneSetbacks: idsOfKind(gone, 'setback'),
    };
  }

  saveAction(action: QueuedAction): Promise<void> {
    this.unsaved.set(action.id, encodeAction(action));
    return this.actionLane.add(async () => {
      const records = [...this.unsaved];
      if (records.length === 0) return;
      await this.shelf.write(records.map(([, record]) => record));
      for (const [id] of records) this.unsaved.delete(id);
      this.tellTabs();
    });
  }

  dropActions(ids: readonly string[]) {
    if (ids.length === 0) return;
    this.write(async () => {
      for (const id of ids) this.unsaved.delete(id);
      await this.actionLane.flush();
      await this.shelf.remove(ids.map(actionName));
    });
  }

  saveSetbacks(setbacks: readonly Setback[]) {
    if (setbacks.length > 0) this.write(() => this.shelf.write(setbacks.map(encodeSetback)));
  }

  /** It waits its turn behind new actions, since one of them may be the setback, queued again. */
  dropSetbacks(changeIds: readonly string[]) {
    if (changeIds.length === 0) return;
    void this.actionLane.add(async () => this.write(() => this.shelf.remove(changeIds.map(setbackName))));
  }

  saveRows(copy: ServerCopy, delivery: Delivery) {
    this.write(this.log.prepareAppend(copy.epoch!, delivery));
  }

  replaceRows(copy: ServerCopy) {
    this.write(this.log.prepareRewrite(copy));
  }

  tidy(copy: ServerCopy) {
    void this.lane.add(async () => {
      // Storage too full for housekeeping may still have room for edits, so it waits for the next start.
      if (this.mayTidy) await this.log.tidy(copy).catch(() => (this.mayTidy = false));
    });
  }

  saveTime(note: TimeNote) {
    void this.lane.add(() => this.shelf.write([{ name: TIME_NOTE, parts: [JSON.stringify(note)] }]));
  }

  /** Resolves once everything asked for so far is stored, or has failed. */
  async flush() {
    await this.actionLane.flush();
    await this.lane.flush();
  }

  async close() {
    await this.actionLane.close();
    await this.lane.close();
  }

  private write(step: () => Promise<void>) {
    void this.lane.add(() => step().then(() => this.tellTabs()));
  }

  private tellTabs() {
    this.context.tellTabs({ about: 'records', scope: this.scope });
  }
}
