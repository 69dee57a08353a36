import type { Dispatch } from 'react';
import type { Round, RoundAction } from '@/lib/games/round';

export type BoardProps = { round: Round; itemIndex: number; dispatch: Dispatch<RoundAction> };
