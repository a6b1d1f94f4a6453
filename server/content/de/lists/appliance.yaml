label: Item
picker: choice
default: air_conditioning
wordCategories: [home]
items:
  air_conditioning:
    label: Air conditioning
    target: die Klimaanlage
    english: the air conditioning
  heating:
    label: Heating
    target: die Heizung
    english: the heating
  socket:
    label: Socket
    target: die Steckdose
    english: the socket
  shower:
    label: Shower
    target: die Dusche
    english: the shower
  toilet:
    label: Toilet
    target: die Toilette
    english: the toilet
  microwave:
    label: Microwave
    target: die Mikrowelle
    english: the microwave
  dishwasher:
    label: Dishwasher
    target: die Spülmaschine
    english: the dishwasher
  washing_machine:
    label: Washing machine
    target: die Waschmaschine
    english: the washing machine
  fan:
    label: Fan
    target: der Ventilator
    english: the fan
  tap:
    label: Tap
    target: der Wasserhahn
    english: the tap
  fridge:
    label: Fridge
    target: der Kühlschrank
    english: the fridge
  cooker:
    label: Cooker
    target: der Herd
    english: the cooker
  oven:
    label: Oven
    target: der Backofen
    english: the oven
  kettle:
    label: Kettle
    target: der Wasserkocher
    english: the kettle
  hairdryer:
    label: Hairdryer
    target: der Föhn
    english: the hairdryer
  television:
    label: Television
    target: der Fernseher
    english: the television
  safe:
    label: Safe
    target: der Safe
    english: the safe
  lock:
    label: Lock
    target: das Türschloss
    english: the lock
  light:
    label: Light
    target: das Licht
    english: the light
  iron:
    label: Iron
    target: das Bügeleisen
    english: the iron
  lift:
    label: Lift
    target: der Aufzug
    english: the lift
  remote_control:
    label: Remote control
    target: die Fernbedienung
    english: the remote control
  coffee_machine:
    label: Coffee machine
    target: die Kaffeemaschine
    english: the coffee machine
