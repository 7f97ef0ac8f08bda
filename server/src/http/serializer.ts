import type { FastifySerializerCompiler } from 'fastify';
import * as z from 'zod/mini';

/** Every answer is checked against its schema and loses the fields that the schema does not name. */
export const serializerCompiler: FastifySerializerCompiler<z.ZodMiniType> = ({ schema }) => {
  const compiled = z.compile(schema);
  return (answer) => JSON.stringify(z.parse(compiled, answer));
};
