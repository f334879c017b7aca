import type { TaskDefinition } from './taskDefinition.js';

export const taskDefinitions: TaskDefinition[] = [];
