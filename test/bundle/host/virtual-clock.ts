interface Task {
  id: number;
  dueTime: number;
  callback: () => void;
}

/** A clock that advances only by running its tasks. Times are milliseconds since the epoch. */
export class VirtualClock {
  currentTime: number;
  /** Ordered by due time, and then by the order of scheduling. */
  private tasks: Task[] = [];
  private lastTaskId = 0;

  constructor(readonly startTime: number) {
    this.currentTime = startTime;
  }

  getElapsedMs(): number {
    return this.currentTime - this.startTime;
  }

  /** Schedules `callback` to run in `delayMs`, and returns its id. A repeating task passes its previous `id`. */
  scheduleTask(callback: () => void, delayMs = 0, id = ++this.lastTaskId): number {
    const dueTime = this.currentTime + Math.max(Math.ceil(delayMs), 0);
    const index = this.tasks.findLastIndex((task) => task.dueTime <= dueTime) + 1;
    this.tasks.splice(index, 0, { id, dueTime, callback });
    return id;
  }

  cancelTask(id: number): void {
    this.tasks = this.tasks.filter((task) => task.id !== id);
  }

  /** Runs the first task that is due by `endTime`. Without one, advances to `endTime` and returns false. */
  runNextTask(endTime: number): boolean {
    const [task] = this.tasks;
    if (task === undefined || task.dueTime > endTime) {
      this.currentTime = endTime;
      return false;
    }
    this.tasks.shift();
    this.currentTime = task.dueTime;
    task.callback();
    return true;
  }
}
