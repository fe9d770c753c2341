export const onboarding = {
  progress: 'Step {{step}} of {{stepCount}}',
  continue: 'Continue',
  name: {
    title: 'What should we\ncall you?',
    message: 'Other members see this name on your posts.',
    label: 'Display name',
  },
  terms: {
    label: 'I agree to the terms of use and the privacy policy',
    required: 'Agree to the terms to continue.',
  },
  tastes: {
    title: 'What do you love\nto eat?',
    message: 'Pick {{minCount}} to {{maxCount}}. We use them to match you with meetups and crews.',
    pickMore: 'Pick {{remainingCount}} more',
    submit: 'Continue with {{tasteCount}} tastes',
  },
  region: {
    title: 'Where is home?',
    message: 'Your map opens here when your location is off.',
  },
  location: {
    title: 'Find good food\nnear you',
    message: 'Platepin uses your location only while it’s open. Other members never see where you are.',
    allow: 'Use my location',
    skip: 'Not now',
  },
};
