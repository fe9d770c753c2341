import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import type { Language } from '../language.js';
import type { RateLimit } from '../modules/rate-limits/service.js';
import { parseInput } from './validation.js';

/** The signed-in user who makes a request. */
export interface Viewer {
  id: string;
  role: 'member' | 'curator';
  isOnboarded: boolean;
  sessionId: string;
}

/** Who may call a route. `visitor` admits everyone, and still identifies a caller who has a session. */
type Access = 'visitor' | 'member' | 'curator';

interface RouteMetadata {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In Express syntax, such as `/posts/:id`. */
  path: string;
  access: Access;
  /** Writes are refused until onboarding is complete, unless this is set. */
  isAllowedBeforeOnboarding?: true;
  /** Counted per member, before an upload is read. */
  rateLimit?: RateLimit;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The size limit of the multipart part `file`, which the handler reads with `getUploadedFile`. */
  maxUploadBytes?: number;
  /** Defaults to 200, or to 204 when there is neither `response` nor `contentType`. */
  status?: 200 | 201 | 202;
  response?: z.ZodType;
  /** The media type of a response that is not JSON. The handler writes it to `response` itself. */
  contentType?: string;
}

interface RequestContext<RouteViewer> {
  viewer: RouteViewer;
  language: Language;
  request: Request;
  response: Response;
}

export interface Route extends RouteMetadata {
  execute(context: RequestContext<Viewer | null>, dependencies: Dependencies): Promise<unknown>;
}

type Output<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;
type Result<Schema> = Schema extends z.ZodType ? z.output<Schema> : void;
type ViewerOf<RouteAccess> = RouteAccess extends 'visitor' ? Viewer | null : Viewer;

/** Declares an operation. Its schemas validate the request, type the handler and generate `openapi.json`. */
export function defineRoute<
  RouteAccess extends Access,
  Params extends z.ZodObject | undefined = undefined,
  Query extends z.ZodObject | undefined = undefined,
  Body extends z.ZodType | undefined = undefined,
  ResponseBody extends z.ZodType | undefined = undefined,
>(
  definition: Omit<RouteMetadata, 'access' | 'params' | 'query' | 'body' | 'response'> & {
    access: RouteAccess;
    params?: Params;
    query?: Query;
    body?: Body;
    response?: ResponseBody;
    handler(
      input: RequestContext<ViewerOf<RouteAccess>> & {
        params: Output<Params>;
        query: Output<Query>;
        body: Output<Body>;
      },
      dependencies: Dependencies,
    ): NoInfer<Result<ResponseBody> | Promise<Result<ResponseBody>>>;
  },
): Route {
  const { handler, ...metadata } = definition;
  const { params, query, body } = metadata;
  return {
    ...metadata,
    async execute({ viewer, language, request, response }, dependencies) {
      const input = {
        viewer,
        language,
        request,
        response,
        params: params && parseInput(params, request.params),
        query: query && parseInput(query, request.query),
        body: body && parseInput(body, request.body),
      };
      // The router has enforced `access`, and each part was parsed by the schema that types it.
      return handler(input as Parameters<typeof handler>[0], dependencies);
    },
  };
}

export function getSuccessStatus(route: Route): number {
  return route.status ?? (route.response || route.contentType ? 200 : 204);
}
