import { useState } from 'react';
import { useApp } from './useApp';

/** The time at which a screen opened, for saying "Today". */
export const useNow = () => useState(useApp().now)[0];
