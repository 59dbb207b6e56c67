import type { RequestHandler } from 'express';

/** `AppName/1.0 (contact)`, where the contact is a URL or an email address. */
const IDENTIFYING_USER_AGENT_PATTERN = /^\S+\/\S+ \(.*(@|https?:\/\/).*\)/;

/** Answers `refusalStatus` to a client that does not identify its operator. */
export function requireUserAgent(refusalStatus: number): RequestHandler {
  return (request, response, next) => {
    if (IDENTIFYING_USER_AGENT_PATTERN.test(request.get('User-Agent') ?? '')) {
      next();
    } else {
      response
        .status(refusalStatus)
        .type('text')
        .send('User-Agent must name the application and a contact.');
    }
  };
}
