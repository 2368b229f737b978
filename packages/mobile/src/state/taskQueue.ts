export interface TaskQueue {
    /** Runs `task` after every earlier task has settled. */
    enqueue<Result>(task: () => Promise<Result>): Promise<Result>;
    /** Like `enqueue`, except that a call joins an earlier one whose task has not started yet. */
    enqueueCoalesced(task: () => Promise<void>): Promise<void>;
}

export function createTaskQueue(): TaskQueue {
    let tail: Promise<unknown> = Promise.resolve();
    let waitingResult: Promise<void> | null = null;

    function enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
        const result = tail.then(task, task);
        tail = result;
        return result;
    }

    function enqueueCoalesced(task: () => Promise<void>): Promise<void> {
        waitingResult ??= enqueue(() => {
            waitingResult = null;
            return task();
        });
        return waitingResult;
    }

    return { enqueue, enqueueCoalesced };
}
