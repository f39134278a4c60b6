const CHECK_EVERY_MS = 250;

/**
 * npm hands a SIGTERM to the shell that runs its script, and Debian's shell dies without passing it
 * on. The server would be left running, holding its port and its data folder.
 */
export function stopWithNpm() {
  if (!process.env.npm_lifecycle_event) return;
  const parent = process.ppid;
  setInterval(
    () => process.ppid === parent || process.kill(process.pid, 'SIGTERM'),
    CHECK_EVERY_MS,
  ).unref();
}
