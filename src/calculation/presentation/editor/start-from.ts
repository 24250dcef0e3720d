import { router } from 'expo-router';

import { newId } from '@/core/helpers/new-id';

import type { Template } from '../../domain/tool';
import type { Services } from '../services';
import type { Editor } from './editor';

/** Leaves an editor for a new calculation of the same tool. */
export function startFrom(
  { tool, pad }: Editor,
  { handoff }: Services,
  template: Template
): void {
  pad.close();
  handoff.setState({ template });
  router.replace({ pathname: `/${tool.id}`, params: { template: newId() } });
}
