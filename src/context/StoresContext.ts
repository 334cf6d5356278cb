import type { Stores } from '../store/stores';
import { createRequiredContext } from './createRequiredContext';

export const [StoresProvider, useStores] = createRequiredContext<Stores>('Stores');
