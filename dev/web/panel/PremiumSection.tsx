import { type ReactNode, useState } from "react";

import { toLocalTime } from "../../../src/domain/time/localTime";
import { BILLING_OUTCOMES } from "../../FakeBilling";
import type { FakeFriendPhone } from "../../FakeFriendPhone";
import { Checkbox, type PanelSectionProps, Select } from "./controls";

export function PremiumSection({
  services: { billing, push },
}: PanelSectionProps): ReactNode {
  const { order, outcome } = billing.state.get();
  return (
    <>
      <section>
        <h2>
          Store:{" "}
          {order
            ? `${order.plan}, ${order.isPending ? "pending" : "paid"}`
            : "no subscription"}
        </h2>
        <Select
          label="Store outcome"
          options={BILLING_OUTCOMES}
          value={outcome}
          onChange={(value) => billing.setOutcome(value)}
        />
        <button
          disabled={!order?.isPending}
          onClick={() => billing.approvePendingPurchase()}
        >
          Approve payment
        </button>
        <button disabled={!order} onClick={() => billing.endSubscription()}>
          End subscription
        </button>
      </section>
      <section>
        <h2>Friend’s phone</h2>
        <Checkbox
          label="Push endpoint reachable"
          isChecked={push.state.get().isReachable}
          onChange={(isReachable) => push.state.update({ isReachable })}
        />
        <FriendControls friend={push.friend} />
        <ul aria-label="Friend’s notifications">
          {push.friend.state
            .get()
            .notifications.map(({ title, receivedAt }, index) => (
              <li key={index}>
                {toLocalTime(receivedAt)} {title}
              </li>
            ))}
        </ul>
      </section>
    </>
  );
}

function FriendControls({ friend }: { friend: FakeFriendPhone }): ReactNode {
  const [errorMessage, setErrorMessage] = useState("");
  const { pair } = friend.state.get();

  function enterCode(form: FormData): void {
    try {
      friend.enterCode(String(form.get("code")).trim());
      setErrorMessage("");
    } catch (error) {
      setErrorMessage(String(error));
    }
  }

  if (!pair) {
    return (
      <form action={enterCode}>
        <input name="code" size={8} aria-label="Pairing code" required />{" "}
        <button>Enter code</button>
        <button type="button" onClick={() => friend.createCode()}>
          Create code
        </button>
        {errorMessage && <p role="alert">{errorMessage}</p>}
      </form>
    );
  }
  return (
    <>
      <p>
        {pair.role === "owner"
          ? `Owner, with the code ${pair.code}`
          : "Paired as the buddy"}
      </p>
      {pair.role === "owner" && (
        <button
          disabled={!friend.isPaired()}
          onClick={() => friend.sendAlert("missed")}
        >
          Oversleep
        </button>
      )}
      <button onClick={() => friend.unpair()}>Unpair</button>
    </>
  );
}
