import { createEmitter } from './emitter';

it('notifies the remaining listeners when one throws', () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  const emitter = createEmitter<string>();
  const receivedEvents = [];
  emitter.subscribe(() => {
    throw new Error('Listener failed');
  });
  emitter.subscribe((event) => receivedEvents.push(event));

  emitter.emit('saved');

  expect(receivedEvents).toEqual(['saved']);
});

it('stops notifying a listener that unsubscribed', () => {
  const emitter = createEmitter<string>();
  const receivedEvents = [];
  const unsubscribe = emitter.subscribe((event) => receivedEvents.push(event));

  unsubscribe();
  emitter.emit('saved');

  expect(receivedEvents).toEqual([]);
});
