import * as en from './en';
import * as es from './es';
import * as ja from './ja';
import * as ko from './ko';

/** English defines the keys; a test keeps the other catalogues equal to it. */
export type Catalogue = typeof en;

export const CATALOGUES = { en, es, ja, ko };
