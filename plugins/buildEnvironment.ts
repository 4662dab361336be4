import { object, string, type InferType } from 'yup';

const productionSchema = object({
  EXPO_PUBLIC_API_URL: string()
    .required('EXPO_PUBLIC_API_URL is not set: it must be the base URL of the Cierzo server')
    .matches(/^https:\/\/\S+$/, {
      message: 'EXPO_PUBLIC_API_URL must be an https:// URL: release builds block cleartext traffic',
      excludeEmptyString: true,
    }),
  APPLE_TEAM_ID: string()
    .required('APPLE_TEAM_ID is not set: it must be the id of the Apple Developer team')
    .matches(/^[A-Z0-9]{10}$/, {
      message: 'APPLE_TEAM_ID must be 10 upper-case letters and digits',
      excludeEmptyString: true,
    }),
  GOOGLE_MAPS_API_KEY: string().required(
    'GOOGLE_MAPS_API_KEY is not set: it must be a key for the Maps SDK for Android',
  ),
});

type BuildEnvironment = Partial<InferType<typeof productionSchema>>;

/** Expo sets `NODE_ENV` to `production` when it bundles a release. Only then are the values required. */
export function readBuildEnvironment(environment: Record<string, string | undefined>): BuildEnvironment {
  const { NODE_ENV, EXPO_PUBLIC_API_URL, APPLE_TEAM_ID, GOOGLE_MAPS_API_KEY } = environment;
  const values = { EXPO_PUBLIC_API_URL, APPLE_TEAM_ID, GOOGLE_MAPS_API_KEY };
  if (NODE_ENV !== 'production') return values;

  try {
    return productionSchema.validateSync(values, { abortEarly: false });
  } catch (error) {
    const { errors } = error as { errors: string[] };
    throw new Error(['A production build requires these environment variables:', ...errors].join('\n- '));
  }
}
