name: Bug
description: Something else does not work
labels: [bug]
body:
  - type: textarea
    attributes:
      label: Steps, what happened and what you expected
    validations:
      required: true
  - type: input
    attributes:
      label: Phone model, OS version, app version and language
    validations:
      required: true
