import { ApiError } from '../api/apiError';
import { RetryingTask } from './retryingTask';

beforeEach(() => jest.useFakeTimers({ now: 0 }));

/** Runs a task whose job fails while `getError` returns an error. Lists its start times. */
function startTask(getError: () => Error | null) {
  const startTimes: number[] = [];
  const task = new RetryingTask(async () => {
    startTimes.push(Date.now());
    const error = getError();
    if (error) {
      throw error;
    }
  }, jest.fn());
  task.requestRun();
  return { task, startTimes };
}

describe('RetryingTask', () => {
  it('answers all requests made during a run with one further run', async () => {
    const job = jest.fn(() => new Promise<void>(resolve => setTimeout(resolve, 100)));
    const task = new RetryingTask(job, jest.fn());
    task.requestRun();
    await jest.advanceTimersByTimeAsync(50);

    task.requestRun();
    task.requestRun();

    await jest.advanceTimersByTimeAsync(49);
    expect(job).toHaveBeenCalledTimes(1);
    await jest.runAllTimersAsync();
    expect(job).toHaveBeenCalledTimes(2);
  });

  it('doubles the retry delay up to a minute', async () => {
    const { startTimes } = startTask(() => new Error('Failure'));

    await jest.advanceTimersByTimeAsync(200_000);

    expect(startTimes.map(time => time / 1000)).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
  });

  it('resets the retry delay after a success', async () => {
    const { task, startTimes } = startTask(() =>
      Date.now() === 3000 ? null : new Error('Failure'),
    );
    await jest.advanceTimersByTimeAsync(10_000);

    task.requestRun();
    await jest.advanceTimersByTimeAsync(1000);

    expect(startTimes).toEqual([0, 1000, 3000, 10_000, 11_000]);
  });

  it('waits for Retry-After', async () => {
    const { startTimes } = startTask(() => new ApiError('api', '429', { retryAfterMs: 20_000 }));

    await jest.advanceTimersByTimeAsync(30_000);

    expect(startTimes).toEqual([0, 20_000]);
  });
});
