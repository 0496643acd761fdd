import { useState } from 'react';

import { newId } from '@/platform/newId';

/** The id of the row that a form will create. It lasts as long as the form, so a double tap saves one row. */
export const useRowId = () => useState(newId)[0];
