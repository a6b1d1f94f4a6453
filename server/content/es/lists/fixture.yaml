label: Item
picker: choice
default: air_conditioning
wordCategories: [home]
items:
  lock:
    label: Lock
    target: la cerradura
    english: the lock
  light:
    label: Light
    target: la luz
    english: the light
  socket:
    label: Socket
    target: el enchufe
    english: the socket
  heating:
    label: Heating
    target: la calefacción
    english: the heating
  air_conditioning:
    label: Air conditioning
    target: el aire acondicionado
    english: the air conditioning
  fan:
    label: Fan
    target: el ventilador
    english: the fan
  shower:
    label: Shower
    target: la ducha
    english: the shower
  tap:
    label: Tap
    target: el grifo
    english: the tap
  sink:
    label: Sink
    target: el lavabo
    english: the sink
  toilet:
    label: Toilet
    target: el váter
    english: the toilet
  fridge:
    label: Fridge
    target: la nevera
    english: the fridge
  cooker:
    label: Cooker
    target: la cocina
    english: the cooker
  oven:
    label: Oven
    target: el horno
    english: the oven
  microwave:
    label: Microwave
    target: el microondas
    english: the microwave
  kettle:
    label: Kettle
    target: el hervidor
    english: the kettle
  dishwasher:
    label: Dishwasher
    target: el lavavajillas
    english: the dishwasher
  washing_machine:
    label: Washing machine
    target: la lavadora
    english: the washing machine
  iron:
    label: Iron
    target: la plancha
    english: the iron
  hairdryer:
    label: Hairdryer
    target: el secador de pelo
    english: the hairdryer
  television:
    label: Television
    target: la televisión
    english: the television
  safe:
    label: Safe
    target: la caja fuerte
    english: the safe
  wi_fi:
    label: Wi-Fi
    target: el wifi
    english: the Wi-Fi
  lift:
    label: Lift
    target: el ascensor
    english: the lift
  shutter:
    label: Shutter
    target: la persiana
    english: the shutter
  coffee_machine:
    label: Coffee machine
    target: la cafetera
    english: the coffee machine
  remote_control:
    label: Remote control
    target: el mando a distancia
    english: the remote control
