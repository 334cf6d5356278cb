import { Router } from 'express';

import { parseRequest, type RouteDefinition, type RouteResponse } from '../http/route';
import { assertProofreadLimits, proofreadText } from './proofread';
import {
  gapsResponseSchema,
  proofreadRequestSchema,
  proofreadResponseSchema,
  questionsRequestSchema,
  questionsResponseSchema,
  storyRequestSchema,
  structureResponseSchema,
} from './schemas';
import { serveAiRequest, type AiDependencies } from './service';
import { findGaps, suggestQuestions, suggestStructure } from './suggestions';

const structureRoute = {
  method: 'post',
  path: '/ai/suggestStructure',
  operationId: 'suggestStructure',
  summary: 'Suggest new chapters with their key moments',
  requestSchema: storyRequestSchema,
  responseSchema: structureResponseSchema,
} satisfies RouteDefinition;

const gapsRoute = {
  method: 'post',
  path: '/ai/findGaps',
  operationId: 'findGaps',
  summary: 'Find gaps in a story, each with a question that would fill it',
  requestSchema: storyRequestSchema,
  responseSchema: gapsResponseSchema,
} satisfies RouteDefinition;

const questionsRoute = {
  method: 'post',
  path: '/ai/suggestQuestions',
  operationId: 'suggestQuestions',
  summary: 'Suggest questions for one chapter',
  requestSchema: questionsRequestSchema,
  responseSchema: questionsResponseSchema,
} satisfies RouteDefinition;

const proofreadRoute = {
  method: 'post',
  path: '/ai/proofread',
  operationId: 'proofread',
  summary: 'List corrections to the spelling, grammar and punctuation of a draft',
  requestSchema: proofreadRequestSchema,
  responseSchema: proofreadResponseSchema,
} satisfies RouteDefinition;

export const aiRoutes = [structureRoute, gapsRoute, questionsRoute, proofreadRoute];

export function createAiRouter(dependencies: AiDependencies): Router {
  const router = Router();

  router.post(structureRoute.path, async (request, response: RouteResponse<typeof structureRoute>) => {
    const body = parseRequest(structureRoute.requestSchema, request.body);
    await serveAiRequest(dependencies, {
      type: 'suggestStructure',
      body,
      generateResult: suggestStructure,
      countItems: result => result.chapters.length,
      response,
    });
  });

  router.post(gapsRoute.path, async (request, response: RouteResponse<typeof gapsRoute>) => {
    const body = parseRequest(gapsRoute.requestSchema, request.body);
    await serveAiRequest(dependencies, {
      type: 'findGaps',
      body,
      generateResult: findGaps,
      countItems: result => result.gaps.length,
      response,
    });
  });

  router.post(questionsRoute.path, async (request, response: RouteResponse<typeof questionsRoute>) => {
    const body = parseRequest(questionsRoute.requestSchema, request.body);
    await serveAiRequest(dependencies, {
      type: 'suggestQuestions',
      body,
      generateResult: suggestQuestions,
      countItems: result => result.questions.length,
      response,
    });
  });

  router.post(proofreadRoute.path, async (request, response: RouteResponse<typeof proofreadRoute>) => {
    const body = parseRequest(proofreadRoute.requestSchema, request.body);
    assertProofreadLimits(body.text);
    await serveAiRequest(dependencies, {
      type: 'proofread',
      body,
      generateResult: proofreadText,
      countItems: result => result.corrections.length,
      response,
    });
  });

  return router;
}
