import { app } from './app';
import { daily } from './daily';
import { setup } from './setup';
import { time } from './time';

export const en = { ...app, ...daily, ...setup, ...time };
