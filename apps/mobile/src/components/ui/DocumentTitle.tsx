import type { FC } from 'react';

/** Only a browser has a document title. */
export const DocumentTitle: FC<{ title: string }> = () => null;
