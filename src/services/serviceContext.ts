import type { TFunction } from 'i18next';

import { createRepositories, type Repositories } from '../database/repositories';
import type { Dependencies } from '../platform/Dependencies';
import { createStores, type Stores } from '../store/stores';
import { createBackgroundWriter, type BackgroundWriter } from './backgroundWriter';

/** What every service shares. */
export interface ServiceContext extends Dependencies {
  stores: Stores;
  repositories: Repositories;
  backgroundWriter: BackgroundWriter;
  /** Starts `task` in this tick without awaiting it, and reports its failure as `operationName`. */
  runDetached(operationName: string, task: () => unknown): void;
}

export function createServiceContext(dependencies: Dependencies, t: TFunction): ServiceContext {
  const { crashReporter } = dependencies;
  const stores = createStores(t, dependencies.locale);
  return {
    ...dependencies,
    stores,
    repositories: createRepositories(dependencies.openDatabase),
    backgroundWriter: createBackgroundWriter(stores.device, crashReporter),
    runDetached(operationName, task) {
      new Promise((resolve) => resolve(task())).catch((error) =>
        crashReporter.reportError(error, operationName),
      );
    },
  };
}
