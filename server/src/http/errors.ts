import { languageOf, type Language } from '@hiring/domain/language';
import { problemText, refusalText, type Refusal } from '@hiring/domain/messages';
import type { ErrorAnswer } from '@hiring/domain/schemas/error';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { sqlStateOf } from '../db/database';
import { Refused } from '../refused';

/** Every other refusal is a rule's, and answers 409. */
const STATUS: Partial<Record<Refusal, number>> = {
  invalid: 400,
  wrong_code: 400,
  code_expired: 400,
  unauthorized: 401,
  not_found: 404,
  too_large: 413,
  rate_limited: 429,
  resend_too_soon: 429,
  too_many_codes: 429,
  server_error: 500,
  sms_failed: 502,
};

const FOREIGN_KEY_VIOLATION = '23503';
const MOST_FIELDS = 30;

export function languageFor(request: FastifyRequest): Language {
  return languageOf(request.headers['accept-language']);
}

function refusalFor(error: FastifyError): Refused | undefined {
  if (error instanceof Refused) return error;
  // An id in the path that cannot be one names nothing.
  if (error.validationContext === 'params') return new Refused('not_found');
  if (error.validation) {
    // Reversed, so that a field keeps its first problem.
    const problems = error.validation
      .slice(0, MOST_FIELDS)
      .reverse()
      .map(({ instancePath, message }) => [instancePath.split('/')[1] || 'body', message]);
    return new Refused('invalid', { fields: Object.fromEntries(problems) });
  }
  // What the request referred to was deleted while it ran.
  if (sqlStateOf(error) === FOREIGN_KEY_VIOLATION) return new Refused('not_found');
  if (error.statusCode === 413) return new Refused('too_large');
  if (error.statusCode === 404) return new Refused('not_found');
  return error.statusCode && error.statusCode < 500 ? new Refused('invalid') : undefined;
}

function inWords({ refusal, details }: Refused, language: Language): ErrorAnswer {
  const answer = { code: refusal, message: refusalText(refusal, language) };
  if (refusal === 'wrong_code' || refusal === 'code_expired') {
    return { ...answer, fields: { code: answer.message } };
  }
  if (!details.fields) return answer;
  const fields = Object.entries(details.fields).map(([name, problem = '']) => [
    name,
    problemText(problem, language),
  ]);
  return { ...answer, fields: Object.fromEntries(fields) };
}

export function answerError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const known = refusalFor(error as FastifyError);
  if (!known) request.log.error({ err: error }, 'A request failed');
  const refused = known ?? new Refused('server_error');
  const { retryAfterSeconds } = refused.details;
  if (retryAfterSeconds !== undefined) reply.header('retry-after', Math.max(1, Math.ceil(retryAfterSeconds)));
  reply.code(STATUS[refused.refusal] ?? 409).send(inWords(refused, languageFor(request)));
}
