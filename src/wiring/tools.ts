import type { Tool } from '@/calculation/domain/tool';
import { DISTANCE_TOOL } from '@/features/distance/domain/tool';
import { TURNOUT_TOOL } from '@/features/turnout/domain/tool';
import { YIELD_TOOL } from '@/features/yield/domain/tool';

/** Every tool, in the order that Home offers them. */
export const TOOLS: readonly Tool[] = [YIELD_TOOL, DISTANCE_TOOL, TURNOUT_TOOL];
