label: What
picker: choice
default: air_conditioning
wordCategories: [home]
items:
  lock:
    label: Lock
    target: het slot
    english: the lock
  light:
    label: Light
    target: het licht
    english: the light
  socket:
    label: Socket
    target: het stopcontact
    english: the socket
  heating:
    label: Heating
    target: de verwarming
    english: the heating
  air_conditioning:
    label: Air conditioning
    target: de airco
    english: the air conditioning
  fan:
    label: Fan
    target: de ventilator
    english: the fan
  shower:
    label: Shower
    target: de douche
    english: the shower
  tap:
    label: Tap
    target: de kraan
    english: the tap
  toilet:
    label: Toilet
    target: het toilet
    english: the toilet
  fridge:
    label: Fridge
    target: de koelkast
    english: the fridge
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
  kettle:
    label: Kettle
    target: de waterkoker
    english: the kettle
  dishwasher:
    label: Dishwasher
    target: de vaatwasser
    english: the dishwasher
  washing_machine:
    label: Washing machine
    target: de wasmachine
    english: the washing machine
  hairdryer:
    label: Hairdryer
    target: de föhn
    english: the hairdryer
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
