name: Feature request
description: A job that Decimark does not help with yet
labels: [enhancement]
body:
  - type: textarea
    attributes:
      label: The job on site, and how you do it today
    validations:
      required: true
