import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import {WORKS_DATASET} from '../../domain/dataset';
import type {Services} from './services';

const SYNC_TASK = 'sync-works';

/** The system decides when the task really runs; this is only the least gap. */
const INTERVAL_MINUTES = 180;

/** Looks for new works while the app is closed, for as long as alerts are on. */
export function defineBackgroundSync({
  client,
  queries,
  subscription,
}: Services): void {
  TaskManager.defineTask(SYNC_TASK, () =>
    client.fetchQuery(queries.dataset(WORKS_DATASET)).then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );

  // One at a time: each call looks at what is registered before it acts.
  let changes = Promise.resolve();
  function schedule({enabled}: {enabled: boolean}) {
    changes = changes
      .then(() =>
        enabled
          ? BackgroundTask.registerTaskAsync(SYNC_TASK, {
              minimumInterval: INTERVAL_MINUTES,
            })
          : BackgroundTask.unregisterTaskAsync(SYNC_TASK),
      )
      // Where background work is restricted, alerts still come on opening the app.
      .catch(console.warn);
  }
  schedule(subscription.state.getState());
  subscription.state.subscribe(schedule);
}
