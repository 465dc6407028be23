import type { ReactNode } from 'react';

export function Guide(): ReactNode {
  return (
    <section className="card">
      <h2>Link a couple</h2>
      <ol>
        <li>
          On A, choose <b>Couple</b> and buy any product. The store is a sandbox.
        </li>
        <li>Add a memory and a plan.</li>
        <li>
          In Settings, open <b>Partner link</b>. Sign in with any email and the code from the inbox
          below, then create an invite.
        </li>
        <li>
          On B, choose <b>I have an invite</b> and sign in with another email.
        </li>
        <li>
          Play the <b>Game</b> on both, or take B offline and add a memory.
        </li>
      </ol>
      <p>For a full journal to browse, load the sample from a phone's tab above.</p>
    </section>
  );
}
