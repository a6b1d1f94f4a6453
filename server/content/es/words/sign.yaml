Doors and buildings:
  entrada:
    target: Entrada
    english: Entrance
  salida:
    target: Salida
    english: Exit
  salida_de_emergencia:
    target: Salida de emergencia
    english: Emergency exit
  sin_salida:
    target: Sin salida
    english: No way out
  empujar:
    target: Empujar
    english: Push
  tirar:
    target: Tirar
    english: Pull
  prohibido_el_paso:
    target: Prohibido el paso
    english: No entry
  solo_personal_autorizado:
    target: Solo personal autorizado
    english: Staff only
  privado:
    target: Privado
    english: Private
  llamar_al_timbre:
    target: Llamar al timbre
    english: Ring the bell
  ascensor:
    target: Ascensor
    english: Lift
  escaleras:
    target: Escaleras
    english: Stairs
  planta_baja:
    target: Planta baja
    english: Ground floor
    description: In a lift, press B, PB or 0.
  sotano:
    target: Sótano
    english: Basement
  entresuelo:
    target: Entresuelo
    english: Mezzanine
    description: It lies between the ground and first floors.
  recepcion:
    target: Recepción
    english: Reception
  aseos:
    target: Aseos
    english: Toilets
  servicios:
    target: Servicios
    english: Toilets
  senoras:
    target: Señoras
    english: Ladies
    description: A door marked M is for women (“mujeres”).
  caballeros:
    target: Caballeros
    english: Gentlemen
    description: A door marked H is for men (“hombres”).
  libre:
    target: Libre
    english: Vacant
  ocupado:
    target: Ocupado
    english: Engaged
  caliente:
    target: Caliente
    english: Hot
    description: A tap marked C is hot.
  fria:
    target: Fría
    english: Cold
    description: A tap marked F is cold.
  no_molestar:
    target: No molestar
    english: Do not disturb
  tasa_turistica:
    target: Tasa turística
    english: Tourist tax
    description: Charged per person per night in some regions, often on top of the room price.
Opening hours:
  abierto:
    target: Abierto
    english: Open
  cerrado:
    target: Cerrado
    english: Closed
  horario:
    target: Horario
    english: Opening hours
  horario_continuo:
    target: Horario continuo
    english: Open through lunchtime
  laborables:
    target: Laborables
    english: Working days
    description: On timetables this may include Saturday.
  festivos:
    target: Festivos
    english: Public holidays
  visperas_de_festivo:
    target: Vísperas de festivo
    english: Days before a public holiday
  cerrado_por_vacaciones:
    target: Cerrado por vacaciones
    english: Closed for holidays
  cerrado_por_descanso:
    target: Cerrado por descanso
    english: Closed for the weekly day off
  vuelvo_enseguida:
    target: Vuelvo enseguida
    english: Back soon
  completo:
    target: Completo
    english: Full
  agotado:
    target: Agotado
    english: Sold out
  reservado:
    target: Reservado
    english: Reserved
  entrada_libre:
    target: Entrada libre
    english: Free entry
  cita_previa:
    target: Cita previa
    english: By appointment
  ultimo_acceso:
    target: Último acceso
    english: Last entry
Stations and airports:
  llegadas:
    target: Llegadas
    english: Arrivals
  salidas:
    target: Salidas
    english: Departures
  via:
    target: Vía
    english: Track
    description: This is the platform number on departure boards.
  anden:
    target: Andén
    english: Platform
  darsena:
    target: Dársena
    english: Bus bay
  taquillas:
    target: Taquillas
    english: Ticket office or lockers
  venta_de_billetes:
    target: Venta de billetes
    english: Ticket sales
  cercanias:
    target: Cercanías
    english: Local trains
  media_distancia:
    target: Media distancia
    english: Regional trains
  larga_distancia:
    target: Larga distancia
    english: Long-distance trains
  destino:
    target: Destino
    english: Destination
  procedencia:
    target: Procedencia
    english: Coming from
  retrasado:
    target: Retrasado
    english: Delayed
  cancelado:
    target: Cancelado
    english: Cancelled
  sin_parada:
    target: Sin parada
    english: Not stopping
  correspondencia:
    target: Correspondencia
    english: Connecting lines
  consigna:
    target: Consigna
    english: Left luggage
  objetos_perdidos:
    target: Objetos perdidos
    english: Lost property
  sala_de_espera:
    target: Sala de espera
    english: Waiting room
  facturacion:
    target: Facturación
    english: Check-in
  puerta_de_embarque:
    target: Puerta de embarque
    english: Boarding gate
  ultima_llamada:
    target: Última llamada
    english: Last call
  recogida_de_equipajes:
    target: Recogida de equipajes
    english: Baggage reclaim
  control_de_pasaportes:
    target: Control de pasaportes
    english: Passport control
  aduana:
    target: Aduana
    english: Customs
  parada_solicitada:
    target: Parada solicitada
    english: Stop requested
  asiento_reservado:
    target: Asiento reservado
    english: Reserved or priority seat
  servicio_alternativo_por_carretera:
    target: Servicio alternativo por carretera
    english: Rail replacement bus
  consigna_automatica:
    target: Consigna automática
    english: Luggage lockers
  coche:
    target: Coche
    english: Carriage
    description: On a train ticket, “coche” is your carriage and “plaza” is your seat.
Roads:
  ceda_el_paso:
    target: Ceda el paso
    english: Give way
  peaje:
    target: Peaje
    english: Toll
  autopista:
    target: Autopista
    english: Motorway
    description: Roads numbered AP may charge a toll.
  autovia:
    target: Autovía
    english: Dual carriageway
  desvio:
    target: Desvío
    english: Diversion
  obras:
    target: Obras
    english: Roadworks
  carretera_cortada:
    target: Carretera cortada
    english: Road closed
  sentido_unico:
    target: Sentido único
    english: One way
  cambio_de_sentido:
    target: Cambio de sentido
    english: Turning point
    description: Leave here to go back the other way.
  todas_direcciones:
    target: Todas direcciones
    english: All routes
  centro_ciudad:
    target: Centro ciudad
    english: Town centre
  via_de_servicio:
    target: Vía de servicio
    english: Service road
  prohibido_aparcar:
    target: Prohibido aparcar
    english: No parking
  vado_permanente:
    target: Vado permanente
    english: Keep clear at all times
    description: 'This is a driveway: a car parked here may be towed.'
  carga_y_descarga:
    target: Carga y descarga
    english: Loading bay
    description: Do not park during the hours shown.
  zona_azul:
    target: Zona azul
    english: Paid parking
    description: Buy a ticket at the meter.
  excepto_residentes:
    target: Excepto residentes
    english: Except residents
    description: Only residents may enter or park; cameras may fine other drivers.
  zona_de_bajas_emisiones:
    target: Zona de bajas emisiones
    english: Low-emission zone
    description: Check that your car may enter; foreign plates may need registering.
  zona_peatonal:
    target: Zona peatonal
    english: Pedestrian zone
  carril_bus:
    target: Carril bus
    english: Bus lane
  carril_bici:
    target: Carril bici
    english: Cycle lane
  velocidad_controlada_por_radar:
    target: Velocidad controlada por radar
    english: Speed cameras
  encienda_las_luces:
    target: Encienda las luces
    english: Switch on your headlights
  gasolina_sin_plomo:
    target: Gasolina sin plomo
    english: Unleaded petrol
  gasoleo:
    target: Gasóleo
    english: Diesel
    description: Cars take “gasóleo A”.
Shops and machines:
  caja:
    target: Caja
    english: Till
  rebajas:
    target: Rebajas
    english: Sales
  oferta:
    target: Oferta
    english: Special offer
  probadores:
    target: Probadores
    english: Fitting rooms
  solo_efectivo:
    target: Solo efectivo
    english: Cash only
  importe_exacto:
    target: Importe exacto
    english: Exact money
  no_da_cambio:
    target: No da cambio
    english: No change given
  introduzca_la_tarjeta:
    target: Introduzca la tarjeta
    english: Insert your card
  retire_su_tarjeta:
    target: Retire su tarjeta
    english: Take your card
  numero_secreto:
    target: Número secreto
    english: PIN
  aceptar:
    target: Aceptar
    english: Confirm
  borrar:
    target: Borrar
    english: Clear
  fuera_de_servicio:
    target: Fuera de servicio
    english: Out of order
  averiado:
    target: Averiado
    english: Broken down
  coja_su_turno:
    target: Coja su turno
    english: Take a number
  autoservicio:
    target: Autoservicio
    english: Self-service
  iva_incluido:
    target: IVA incluido
    english: VAT included
  estanco:
    target: Estanco
    english: Tobacconist
    description: It also sells stamps, and often travel cards.
  hojas_de_reclamaciones:
    target: Hojas de reclamaciones
    english: Complaint forms
    description: You may ask for an official form.
Warnings:
  peligro:
    target: Peligro
    english: Danger
  cuidado_con_el_escalon:
    target: Cuidado con el escalón
    english: Mind the step
  suelo_mojado:
    target: Suelo mojado
    english: Wet floor
  no_tocar:
    target: No tocar
    english: Do not touch
  prohibido_fumar:
    target: Prohibido fumar
    english: No smoking
  prohibido_banarse:
    target: Prohibido bañarse
    english: No swimming
  prohibido_hacer_fuego:
    target: Prohibido hacer fuego
    english: No fires
  playa_sin_vigilancia:
    target: Playa sin vigilancia
    english: No lifeguard
  agua_potable:
    target: Agua potable
    english: Drinking water
  agua_no_potable:
    target: Agua no potable
    english: Not drinking water
  agua_no_tratada:
    target: Agua no tratada
    english: Untreated water
    description: Do not assume that it is fit to drink.
  coto_de_caza:
    target: Coto de caza
    english: Hunting ground
    description: Keep to the path.
  ganado_bravo:
    target: Ganado bravo
    english: Fighting bulls
    description: Do not enter the field.
  cuidado_con_el_perro:
    target: Cuidado con el perro
    english: Beware of the dog
  desprendimientos:
    target: Desprendimientos
    english: Falling rocks
  extintor:
    target: Extintor
    english: Fire extinguisher
  punto_de_encuentro:
    target: Punto de encuentro
    english: Meeting point
Food labels:
  fecha_de_caducidad:
    target: Fecha de caducidad
    english: Use-by date
    description: The day comes before the month.
  consumir_preferentemente_antes_de:
    target: Consumir preferentemente antes de
    english: Best before
  conservar_en_frio:
    target: Conservar en frío
    english: Keep refrigerated
  alergenos:
    target: Alérgenos
    english: Allergens
  puede_contener_trazas_de:
    target: Puede contener trazas de
    english: May contain traces of
  sin_gluten:
    target: Sin gluten
    english: Gluten-free
  sin_lactosa:
    target: Sin lactosa
    english: Lactose-free
    description: It can still contain milk protein.
  sin_azucares_anadidos:
    target: Sin azúcares añadidos
    english: No added sugar
  sin_alcohol:
    target: Sin alcohol
    english: Alcohol-free
    description: Beer labelled “sin” may hold up to 1% alcohol; look for “0,0”.
  leche_cruda:
    target: Leche cruda
    english: Raw milk
  entera:
    target: Entera
    english: Whole milk
  desnatada:
    target: Desnatada
    english: Skimmed
  ecologico:
    target: Ecológico
    english: Organic
Health and medicines:
  urgencias:
    target: Urgencias
    english: Emergency department
  centro_de_salud:
    target: Centro de salud
    english: Health centre
  farmacia_de_guardia:
    target: Farmacia de guardia
    english: Duty pharmacy
    description: It is open outside normal hours.
  con_receta_medica:
    target: Con receta médica
    english: Prescription only
  via_oral:
    target: Vía oral
    english: Take by mouth
  uso_topico:
    target: Uso tópico
    english: For use on the skin
    description: Do not swallow it.
  en_ayunas:
    target: En ayunas
    english: On an empty stomach
  cada_ocho_horas:
    target: Cada ocho horas
    english: Every eight hours
  agitar_antes_de_usar:
    target: Agitar antes de usar
    english: Shake before use
  puede_producir_somnolencia:
    target: Puede producir somnolencia
    english: May cause drowsiness
  mantener_fuera_del_alcance_de_los_ninos:
    target: Mantener fuera del alcance de los niños
    english: Keep out of the reach of children
