import helmet from 'helmet';

export const securityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      scriptSrc: ["'self'"],
      // React Native for Web writes its style sheets at run time.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:'],
      fontSrc: ["'self'"],
      manifestSrc: ["'self'"],
      connectSrc: ["'self'"],
      baseUri: ["'none'"],
      formAction: ["'none'"],
      // No other page may frame the app and steer a click onto Confirm.
      frameAncestors: ["'none'"],
    },
  },
  xFrameOptions: { action: 'deny' },
  // It binds every port of a host, which would cut off the plain-HTTP projects on the same Mac.
  strictTransportSecurity: false,
});
