import { Router } from 'express';

import type { RouteDefinition } from '../http/route';
import { assertProofreadLimits, proofreadText } from './proofread';
import {
  gapsResponseSchema,
  proofreadRequestSchema,
  proofreadResponseSchema,
  questionsRequestSchema,
  questionsResponseSchema,
  storyRequestSchema,
  structureResponseSchema,
  type AiRequest,
} from './schemas';
import { createAiHandler, type AiDependencies, type AiOperation } from './service';
import { findGaps, suggestQuestions, suggestStructure } from './suggestions';

const structureRoute = {
  method: 'post',
  path: '/ai/suggestStructure',
  operationId: 'suggestStructure',
  summary: 'Suggest new chapters with their key moments',
  requestSchema: storyRequestSchema,
  responseSchema: structureResponseSchema,
} as const satisfies RouteDefinition;

const gapsRoute = {
  method: 'post',
  path: '/ai/findGaps',
  operationId: 'findGaps',
  summary: 'Find gaps in a story, each with a question that would fill it',
  requestSchema: storyRequestSchema,
  responseSchema: gapsResponseSchema,
} as const satisfies RouteDefinition;

const questionsRoute = {
  method: 'post',
  path: '/ai/suggestQuestions',
  operationId: 'suggestQuestions',
  summary: 'Suggest questions for one chapter',
  requestSchema: questionsRequestSchema,
  responseSchema: questionsResponseSchema,
} as const satisfies RouteDefinition;

const proofreadRoute = {
  method: 'post',
  path: '/ai/proofread',
  operationId: 'proofread',
  summary: 'List corrections to the spelling, grammar and punctuation of a draft',
  requestSchema: proofreadRequestSchema,
  responseSchema: proofreadResponseSchema,
} as const satisfies RouteDefinition;

export const aiRoutes = [structureRoute, gapsRoute, questionsRoute, proofreadRoute];

export function createAiRouter(dependencies: AiDependencies): Router {
  const router = Router();

  function addOperation<Body extends AiRequest, Result>(operation: AiOperation<Body, Result>): void {
    router.post(operation.route.path, createAiHandler(dependencies, operation));
  }

  addOperation({ route: structureRoute, generateResult: suggestStructure, getItems: result => result.chapters });
  addOperation({ route: gapsRoute, generateResult: findGaps, getItems: result => result.gaps });
  addOperation({ route: questionsRoute, generateResult: suggestQuestions, getItems: result => result.questions });
  addOperation({
    route: proofreadRoute,
    assertLimits: assertProofreadLimits,
    generateResult: proofreadText,
    getItems: result => result.corrections,
  });

  return router;
}
