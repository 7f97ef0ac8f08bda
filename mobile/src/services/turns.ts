// A count from the server is right only if we know which of our changes it includes. So answers that
// queued changes are laid over are never fetched while one of those changes is on its way.

let lastSend: Promise<unknown> = Promise.resolve();
let everything: Promise<unknown> = lastSend;

/** Runs beside other reads, once the change that is being sent has been answered. */
export function readInTurn<Answer>(read: () => Promise<Answer>): Promise<Answer> {
  const reading = lastSend.then(read);
  everything = Promise.allSettled([everything, reading]).then(() => undefined);
  return reading;
}

/** Runs alone. */
export function sendInTurn<Answer>(send: () => Promise<Answer>): Promise<Answer> {
  const sending = everything.then(send);
  lastSend = everything = sending.catch(() => undefined);
  return sending;
}
