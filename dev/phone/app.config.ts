// Expo transpiles only this file, so importing another TypeScript module needs a loader.
import 'tsx/cjs';

export { default } from '../../app.config';
