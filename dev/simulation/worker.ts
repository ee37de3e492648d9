import { type PhoneRun, simulatePhone } from "./simulatePhone";

// A process, not a thread, because the time zone is global to a process.
process.on(
  "message",
  async ({ run, isTraced }: { run: PhoneRun; isTraced: boolean }) => {
    const result = await simulatePhone(run, {
      setTimeZone: (zone) => (process.env.TZ = zone),
      writeTrace: isTraced ? console.log : undefined,
    });
    process.send?.(result);
  },
);
