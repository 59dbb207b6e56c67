/**
 * Makes `clock.advanceTime` wait for the phone's calls, sign-ins and downloads.
 * They take no simulated time, so a slow backend causes no timeout.
 */
export function blockClockOnNetwork({ api, auth, clock, fileStorage }) {
  function wrapMethod(service, methodName: string) {
    const sendRequest = service[methodName].bind(service);
    service[methodName] = (...args) => {
      const request = sendRequest(...args);
      clock.blockUntil(request);
      return request;
    };
  }
  wrapMethod(api, 'callFunction');
  wrapMethod(auth, 'isSessionLost');
  wrapMethod(auth, 'signIn');
  wrapMethod(fileStorage, 'fetchBlob');
}
