label: Item
picker: choice
default: air_conditioning
wordCategories: [home]
items:
  lock:
    label: Lock
    target: zámek
    english: the lock
  light:
    label: Light
    target: světlo
    english: the light
  socket:
    label: Socket
    target: zásuvka
    english: the socket
  heating:
    label: Heating
    target: topení
    english: the heating
  air_conditioning:
    label: Air conditioning
    target: klimatizace
    english: the air conditioning
  fan:
    label: Fan
    target: větrák
    english: the fan
  shower:
    label: Shower
    target: sprcha
    english: the shower
  tap:
    label: Tap
    target: kohoutek
    english: the tap
  toilet:
    label: Toilet
    target: záchod
    english: the toilet
  fridge:
    label: Fridge
    target: lednice
    english: the fridge
  cooker:
    label: Cooker
    target: sporák
    english: the cooker
  oven:
    label: Oven
    target: trouba
    english: the oven
  microwave:
    label: Microwave
    target: mikrovlnka
    english: the microwave
  kettle:
    label: Kettle
    target: rychlovarná konvice
    english: the kettle
  dishwasher:
    label: Dishwasher
    target: myčka
    english: the dishwasher
  washing_machine:
    label: Washing machine
    target: pračka
    english: the washing machine
  iron:
    label: Iron
    target: žehlička
    english: the iron
  hairdryer:
    label: Hairdryer
    target: fén
    english: the hairdryer
  television:
    label: Television
    target: televize
    english: the television
  safe:
    label: Safe
    target: trezor
    english: the safe
  lift:
    label: Lift
    target: výtah
    english: the lift
  remote_control:
    label: Remote control
    target: dálkový ovladač
    english: the remote control
  coffee_machine:
    label: Coffee machine
    target: kávovar
    english: the coffee machine
