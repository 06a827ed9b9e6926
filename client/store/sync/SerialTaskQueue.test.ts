import { SerialTaskQueue } from "./SerialTaskQueue";

test("a task starts only after the previous task has finished", async () => {
  const queue = new SerialTaskQueue();
  const events = [];

  void queue.enqueue("first", async () => {
    await new Promise(setImmediate);
    events.push("first finished");
  });
  await queue.enqueue("second", async () => void events.push("second started"));

  expect(events).toEqual(["first finished", "second started"]);
});

test("a task joins a waiting task that has the same key", async () => {
  const queue = new SerialTaskQueue();
  const task = jest.fn(async () => {});

  await Promise.all([queue.enqueue("sync", task), queue.enqueue("sync", task)]);

  expect(task).toHaveBeenCalledTimes(1);
});

test("a rejected task does not stop the next task", async () => {
  const queue = new SerialTaskQueue();
  const nextTask = jest.fn(async () => {});

  await Promise.allSettled([
    queue.enqueue("first", () => Promise.reject(new Error("failed"))),
    queue.enqueue("second", nextTask),
  ]);

  expect(nextTask).toHaveBeenCalled();
});
