label: Item
picker: choice
default: air_conditioning
wordCategories: [home]
items:
  air_conditioning:
    label: Air conditioning
    target: l’aria condizionata
    english: the air conditioning
  heating:
    label: Heating
    target: il riscaldamento
    english: the heating
  shower:
    label: Shower
    target: la doccia
    english: the shower
  fan:
    label: Fan
    target: il ventilatore
    english: the fan
  fridge:
    label: Fridge
    target: il frigorifero
    english: the fridge
  cooker:
    label: Hob
    target: il piano cottura
    english: the hob
  oven:
    label: Oven
    target: il forno
    english: the oven
  microwave:
    label: Microwave
    target: il microonde
    english: the microwave
  kettle:
    label: Kettle
    target: il bollitore
    english: the kettle
  dishwasher:
    label: Dishwasher
    target: la lavastoviglie
    english: the dishwasher
  washing_machine:
    label: Washing machine
    target: la lavatrice
    english: the washing machine
  television:
    label: Television
    target: il televisore
    english: the television
  safe:
    label: Safe
    target: la cassaforte
    english: the safe
  lock:
    label: Lock
    target: la serratura
    english: the lock
  boiler:
    label: Boiler
    target: la caldaia
    english: the boiler
  coffee_machine:
    label: Coffee machine
    target: la macchina del caffè
    english: the coffee machine
  wi_fi:
    label: Wi-Fi
    target: il wifi
    english: the Wi-Fi
  light:
    label: Light
    target: la luce
    english: the light
  socket:
    label: Socket
    target: la presa di corrente
    english: the socket
  tap:
    label: Tap
    target: il rubinetto
    english: the tap
  toilet:
    label: Toilet flush
    target: lo sciacquone
    english: the toilet flush
  hairdryer:
    label: Hairdryer
    target: l’asciugacapelli
    english: the hairdryer
  lift:
    label: Lift
    target: l’ascensore
    english: the lift
  remote_control:
    label: Remote control
    target: il telecomando
    english: the remote control
