import { createPushServer } from "./createPushServer";

const HOST = "127.0.0.1";
const port = Number(process.env.PORT ?? 8787);

const { server, registry } = createPushServer(Date.now);

registry.onChange(({ pair, alert }) => {
  const delivery = pair.apnsToken
    ? "would go to APNs"
    : "queued for the long poll";
  console.log(
    `${pair.pairId}: ${alert ? `${alert.kind} alert ${delivery}` : "ended"}`,
  );
});
server.listen(port, HOST, () =>
  console.log(`PUSH_ENDPOINT_URL=http://${HOST}:${port}`),
);
