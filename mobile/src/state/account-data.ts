import type { AccountStore } from './account-store';
import { drafts } from './drafts';
import { changes } from './changes';
import { unansweredCall } from './contact';

/** Every store that holds an account's data. Signed-in screens wait for all of them. */
const stores: Pick<AccountStore<unknown>, 'loaded' | 'forget'>[] = [drafts, changes, unansweredCall];

export const accountDataLoaded = Promise.all(stores.map((store) => store.loaded));

export function forgetAccountData(employerId: string): void {
  for (const store of stores) store.forget(employerId);
}
