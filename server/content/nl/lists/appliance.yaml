label: Appliance
picker: choice
default: washing_machine
wordCategories: [home]
items:
  lock:
    label: Lock
    target: het slot
    english: the lock
  heating:
    label: Heating
    target: de verwarming
    english: the heating
  air_conditioning:
    label: Air conditioning
    target: de airco
    english: the air conditioning
  shower:
    label: Shower
    target: de douche
    english: the shower
  cooker:
    label: Cooker
    target: het fornuis
    english: the cooker
  oven:
    label: Oven
    target: de oven
    english: the oven
  microwave:
    label: Microwave
    target: de magnetron
    english: the microwave
  dishwasher:
    label: Dishwasher
    target: de vaatwasser
    english: the dishwasher
  washing_machine:
    label: Washing machine
    target: de wasmachine
    english: the washing machine
  television:
    label: Television
    target: de televisie
    english: the television
  safe:
    label: Safe
    target: de kluis
    english: the safe
  lift:
    label: Lift
    target: de lift
    english: the lift
  remote_control:
    label: Remote control
    target: de afstandsbediening
    english: the remote control
  coffee_machine:
    label: Coffee machine
    target: het koffiezetapparaat
    english: the coffee machine
