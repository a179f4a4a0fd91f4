name: Wrong result
description: A level, dose, rating or verdict that you believe is wrong
labels: [measurement]
body:
  - type: textarea
    attributes:
      label: Result and expected result
      description: Name the standard and shift length, and the clause or reference meter that you compared with.
    validations:
      required: true
  - type: input
    attributes:
      label: Phone model, OS version and calibration offset
    validations:
      required: true
  - type: textarea
    attributes:
      label: One-second history
      description: Attach the inspection's CSV if you can. Remove client names first.
