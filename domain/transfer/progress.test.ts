import { throttleProgress } from './progress';

it.each([
  ['drops a report after 199 ms', 199, 'readingRows', [0]],
  ['passes a report after 200 ms', 200, 'readingRows', [0, 250]],
  ['passes a new phase at once', 0, 'saving', [0, 250]],
] as const)('throttleProgress %s', (_name, elapsedMs, phase, expected) => {
  let nowMs = 0;
  const reportedCounts: number[] = [];
  const reportProgress = throttleProgress(
    ({ completedCount }) => reportedCounts.push(completedCount),
    () => nowMs,
  );
  reportProgress({ phase: 'readingRows', completedCount: 0, totalCount: 500 });

  nowMs = elapsedMs;
  reportProgress({ phase, completedCount: 250, totalCount: 500 });

  expect(reportedCounts).toEqual(expected);
});
