label: What
picker: choice
default: air_conditioning
wordCategories: [home]
items:
  air_conditioning:
    label: Air conditioning
    target: klima
    english: the air conditioning
  heating:
    label: Heating
    target: kalorifer
    english: the heating
  light:
    label: Light
    target: lamba
    english: the light
  socket:
    label: Socket
    target: priz
    english: the socket
  lock:
    label: Lock
    target: kilit
    english: the lock
  fan:
    label: Fan
    target: vantilatör
    english: the fan
  shower:
    label: Shower
    target: duş
    english: the shower
  tap:
    label: Tap
    target: musluk
    english: the tap
  toilet:
    label: Toilet
    target: tuvalet
    english: the toilet
  fridge:
    label: Fridge
    target: buzdolabı
    english: the fridge
  kettle:
    label: Kettle
    target: su ısıtıcısı
    english: the kettle
  hairdryer:
    label: Hairdryer
    target: saç kurutma makinesi
    english: the hairdryer
  television:
    label: Television
    target: televizyon
    english: the television
  safe:
    label: Safe
    target: kasa
    english: the safe
  cooker:
    label: Cooker
    target: ocak
    english: the cooker
  oven:
    label: Oven
    target: fırın
    english: the oven
  microwave:
    label: Microwave
    target: mikrodalga
    english: the microwave
  dishwasher:
    label: Dishwasher
    target: bulaşık makinesi
    english: the dishwasher
  washing_machine:
    label: Washing machine
    target: çamaşır makinesi
    english: the washing machine
  lift:
    label: Lift
    target: asansör
    english: the lift
  remote_control:
    label: Remote control
    target: kumanda
    english: the remote control
  coffee_machine:
    label: Coffee machine
    target: kahve makinesi
    english: the coffee machine
