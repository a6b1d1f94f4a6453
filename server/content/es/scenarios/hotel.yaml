note: >-
  Open with “Buenos días” or, after lunch, “Buenas tardes”. Hotels must register their guests, so have everyone’s passport ready. A
  “habitación doble” often has twin beds; Catalonia and the Balearics, among others, add a tourist tax.
sections:
  Booking:
    ask-room-for-nights:
      intent: ask_room_for_nights
      target: ¿Tienen una habitación para {people}, para {nights}?
      english: Do you have a room for {people} for {nights}?
      slots: {people: person_count, nights: night_count}
      responses:
        - target: Sí, nos queda una.
          meaning: Yes, we have one left.
        - target: Para esas fechas estamos completos.
          meaning: We’re full on those dates.
    vacancies:
      target: ¿Tienen habitaciones libres?
      english: Do you have any vacancies?
      responses:
        - target: ¿Para cuántas noches?
          meaning: For how many nights?
          answers:
            - target: '{nights}.'
              english: '{nights}.'
              slots: {nights: night_count}
            - target: Solo esta noche.
              english: Just tonight.
        - target: Lo siento, está todo lleno.
          meaning: Sorry, we’re full.
    ask-room-price:
      intent: ask_room_price
      target: ¿Cuánto cuesta la noche?
      english: How much is it per night?
      responses:
        - target: Noventa euros, sin desayuno.
          meaning: Ninety euros, without breakfast.
        - target: Ciento diez, con desayuno.
          meaning: A hundred and ten, with breakfast.
    ask-twin-beds:
      intent: ask_twin_beds
      target: Queremos dos camas separadas.
      english: We’d like two separate beds.
      responses:
        - target: Ahora se las separamos.
          meaning: We’ll separate them for you now.
        - target: Solo queda una con cama de matrimonio.
          meaning: There’s only one with a double bed left.
    ask-double-bed:
      intent: ask_double_bed
      target: Queremos una cama de matrimonio.
      english: We’d like a double bed.
      responses:
        - target: Les doy una con cama grande.
          meaning: I’ll give you one with a big bed.
        - target: Son dos camas, pero se pueden juntar.
          meaning: It’s two beds, but they can be pushed together.
    double-bed-or-twin:
      speakerRole: staff
      target: ¿Cama de matrimonio o dos camas?
      english: A double bed or twin beds?
      responses:
        - target: De matrimonio.
          meaning: A double bed.
        - target: Dos camas separadas.
          meaning: Two separate beds.
    prefer-quiet-room:
      target: Prefiero una habitación tranquila.
      english: I’d prefer a quiet room.
      responses:
        - target: Le doy una interior.
          meaning: I’ll give you one facing the inner courtyard.
        - target: Solo quedan las que dan a la calle.
          meaning: Only street-facing ones are left.
    put-cot:
      intent: ask_cot
      target: ¿Nos pueden poner una cuna?
      english: Could you put a cot in for us?
      responses:
        - target: Ahora se la suben.
          meaning: They’ll bring it up now.
        - target: En esa habitación no cabe.
          meaning: It won’t fit in that room.
    accessible-room:
      target: ¿Tienen una habitación adaptada?
      english: Do you have an accessible room?
      responses:
        - target: Sí, con ducha sin escalón.
          meaning: Yes, with a step-free shower.
        - target: Está ocupada hasta mañana.
          meaning: It’s taken until tomorrow.
    ask-accessible-room:
      intent: ask_accessible_room
      target: Necesito una habitación adaptada para silla de ruedas, con ducha a ras de suelo.
      english: I need a wheelchair-accessible room with a roll-in shower.
      responses:
        - target: Tenemos una en la planta baja.
          meaning: We have one on the ground floor.
        - target: Lo siento, todas las duchas tienen escalón.
          meaning: Sorry, all the showers have a step.
  Choosing a room:
    ask-adjacent-rooms:
      intent: ask_adjacent_rooms
      target: ¿Nos puede dar habitaciones contiguas?
      english: Could we have rooms next to each other?
      responses:
        - target: Sí, tengo dos juntas.
          meaning: Yes, I have two side by side.
        - target: No, pero están en la misma planta.
          meaning: No, but they’re on the same floor.
    ask-ground-floor-room:
      intent: ask_ground_floor_room
      target: ¿Me puede dar una habitación en la planta baja?
      english: Could I have a room on the ground floor?
      responses:
        - target: Sí, queda una libre.
          meaning: Yes, there’s one free.
        - target: No, pero hay ascensor.
          meaning: No, but there’s a lift.
    ask-door-width:
      intent: ask_door_width
      target: ¿Cuántos centímetros mide la puerta de ancho?
      english: How wide is the door, in centimetres?
      responses:
        - target: Ochenta centímetros.
          meaning: Eighty centimetres.
        - target: No lo sé, voy a medirla.
          meaning: I don’t know; I’ll go and measure it.
    ask-walk-in-shower:
      intent: ask_walk_in_shower
      target: ¿Tienen alguna habitación con ducha a ras de suelo?
      english: Do you have a room with a walk-in shower?
      responses:
        - target: Sí, queda una libre.
          meaning: Yes, there’s one free.
        - target: Lo siento, todas tienen bañera.
          meaning: Sorry, they all have a bath.
  Changes and payment:
    state-already-paid:
      intent: state_already_paid
      target: Ya he pagado.
      english: I’ve already paid.
      responses:
        - target: Tiene razón, disculpe.
          meaning: You’re right, I’m sorry.
        - target: ¿Tiene el justificante?
          meaning: Do you have the receipt?
          answers:
            - target: Sí, aquí tiene.
              english: Yes, here you are.
            - target: Se lo enseño en el móvil.
              english: I’ll show you on my phone.
    cancel-booking:
      intent: cancel_booking
      target: Quería cancelar mi reserva.
      english: I’d like to cancel my booking.
      responses:
        - target: ¿A nombre de quién?
          meaning: In what name?
          answers:
            - target: A nombre de {surname}.
              english: In the name of {surname}.
              slots: {surname: surname}
            - target: Se lo enseño en el móvil.
              english: I’ll show you on my phone.
        - target: De acuerdo, pero hay gastos de cancelación.
          meaning: All right, but there’s a cancellation fee.
    change-booking:
      intent: change_booking
      target: ¿Puedo cambiar mi reserva?
      english: Can I change my booking?
      responses:
        - target: Claro, ¿para cuándo?
          meaning: Of course, for when?
          answers:
            - target: '{day}.'
              english: '{day}.'
              slots: {day: for_day=tomorrow}
            - target: Se lo escribo.
              english: I’ll write it down for you.
        - target: Lo siento, esta tarifa no admite cambios.
          meaning: Sorry, this rate doesn’t allow changes.
  Checking in:
    check-in-hotel:
      intent: check_in_hotel
      target: Tengo una reserva a nombre de {surname}.
      english: I have a booking in the name of {surname}.
      slots: {surname: surname}
      responses:
        - target: Aquí está. Su pasaporte, por favor.
          meaning: Here it is. Your passport, please.
        - target: No aparece, ¿tiene la confirmación?
          meaning: It isn’t showing. Do you have the confirmation?
          answers:
            - target: Se la enseño en el móvil.
              english: I’ll show you on my phone.
            - target: No, no la tengo.
              english: No, I don’t have it.
    booking-tonight:
      target: Tengo una reserva para esta noche.
      english: I have a booking for tonight.
      responses:
        - target: ¿A nombre de quién?
          meaning: In whose name?
          answers:
            - target: A nombre de {surname}.
              english: In the name of {surname}.
              slots: {surname: surname}
            - target: Se lo escribo.
              english: I’ll write it down for you.
        - target: No la encuentro, ¿tiene el localizador?
          meaning: I can’t find it. Do you have the reference?
          answers:
            - target: Se lo enseño en el móvil.
              english: I’ll show you on my phone.
            - target: No, no lo tengo.
              english: No, I don’t have it.
    passports:
      speakerRole: staff
      target: ¿Me deja los pasaportes?
      english: May I have your passports?
      responses:
        - target: Aquí están los dos.
          meaning: Here are both of them.
        - target: Un momento, están en la maleta.
          meaning: One moment, they’re in the suitcase.
    need-card-as-guarantee:
      speakerRole: staff
      target: Necesito una tarjeta como garantía.
      english: I need a card as a guarantee.
      responses:
        - target: Use esta.
          meaning: Use this one.
        - target: ¿Cuánto van a retener?
          meaning: How much will you hold?
    sign-here:
      speakerRole: staff
      target: Firme aquí, por favor.
      english: Sign here, please.
      responses:
        - target: ¿Tiene un bolígrafo?
          meaning: Do you have a pen?
        - target: ¿Lo tiene en inglés?
          meaning: Do you have it in English?
    room-ready:
      intent: ask_room_ready
      target: ¿Está lista la habitación?
      english: Is the room ready?
      responses:
        - target: Sí, es en la tercera planta.
          meaning: Yes, it’s on the third floor.
        - target: Estará a partir de las tres.
          meaning: It will be from three.
    breakfast-included:
      intent: ask_breakfast_included
      target: ¿Está incluido el desayuno?
      english: Is breakfast included?
      responses:
        - target: Sí, de siete a diez y media.
          meaning: Yes, from seven to half past ten.
        - target: No, son doce euros por persona.
          meaning: No, it’s twelve euros each.
    ask-breakfast-time:
      intent: ask_breakfast_time
      target: ¿A qué hora es el desayuno?
      english: What time is breakfast?
      responses:
        - target: De siete y media a diez.
          meaning: From half past seven to ten.
        - target: A partir de las ocho.
          meaning: From eight.
    lift:
      intent: ask_hotel_lift
      target: ¿Hay ascensor?
      english: Is there a lift?
      responses:
        - target: Al fondo del pasillo.
          meaning: At the end of the corridor.
        - target: No, pero le subimos las maletas.
          meaning: No, but we’ll carry your cases up.
    where-park:
      intent: ask_hotel_parking
      target: ¿Dónde puedo aparcar?
      english: Where can I park?
      responses:
        - target: Tenemos garaje; dígame la matrícula.
          meaning: We have a garage; tell me your registration.
        - target: Hay un aparcamiento en la plaza.
          meaning: There’s a car park in the square.
  During your stay:
    how-get-online:
      target: ¿Cómo me conecto a internet?
      english: How do I get online?
      responses:
        - target: Con su apellido y el número de habitación.
          meaning: With your surname and room number.
        - target: La contraseña viene con la llave.
          meaning: The password comes with your key.
    reception-staffed-night:
      target: ¿Hay alguien en recepción por la noche?
      english: Is reception staffed at night?
      responses:
        - target: Las veinticuatro horas.
          meaning: Round the clock.
        - target: No, entre con este código.
          meaning: No, let yourself in with this code.
    tap-water-drinkable:
      target: ¿Se puede beber el agua del grifo?
      english: Is the tap water drinkable?
      responses:
        - target: Sí, es muy buena.
          meaning: Yes, it’s very good.
        - target: Es potable, pero sabe a cloro.
          meaning: It’s safe, but it tastes of chlorine.
    laundry-service:
      intent: ask_laundry_service
      target: ¿Hay servicio de lavandería?
      english: Is there a laundry service?
      responses:
        - target: Sí, mañana tiene la ropa lista.
          meaning: Yes, your clothes will be ready tomorrow.
        - target: No, pero hay una lavandería aquí cerca.
          meaning: No, but there’s a launderette nearby.
    where-locals-dinner:
      target: ¿Dónde cena la gente del barrio?
      english: Where do the locals have dinner?
      responses:
        - target: Se lo marco en el plano.
          meaning: I’ll mark it on the map.
        - target: ¿Le apetece carne o pescado?
          meaning: Do you fancy meat or fish?
          answers:
            - target: Carne.
              english: Meat.
            - target: Pescado.
              english: Fish.
            - target: Algo vegetariano.
              english: Something vegetarian.
    shall-clean-room:
      speakerRole: staff
      target: ¿Le hago la habitación?
      english: Shall I clean your room?
      responses:
        - target: Sí, ya salimos.
          meaning: Yes, we’re just going out.
        - target: Hoy no hace falta.
          meaning: There’s no need today.
    ask-pool-hours:
      intent: ask_pool_hours
      target: ¿Hasta qué hora está abierta la piscina?
      english: Until what time is the pool open?
      responses:
        - target: Hasta las siete de la tarde.
          meaning: Until seven in the evening.
        - target: En esta época está cerrada.
          meaning: It’s closed at this time of year.
    ask-bike-storage:
      intent: ask_bike_storage
      target: ¿Hay algún sitio seguro para dejar la bici?
      english: Is there somewhere safe to leave my bike?
      responses:
        - target: En el garaje, se cierra con llave.
          meaning: In the garage; it’s kept locked.
        - target: Solo fuera, con candado.
          meaning: Only outside, with a lock.
    ask-dry-clothes:
      intent: ask_dry_clothes
      target: ¿Dónde puedo secar la ropa y las botas mojadas?
      english: Where can I dry wet clothes and boots?
      responses:
        - target: Abajo hay un cuarto para eso.
          meaning: There’s a room for that downstairs.
        - target: Déjemelas, yo me encargo.
          meaning: Leave them with me; I’ll see to it.
    ask-keep-noise-down:
      intent: ask_keep_noise_down
      target: ¿Pueden hacer menos ruido, por favor?
      english: Could you keep the noise down, please?
      responses:
        - target: Perdone, ya bajamos la voz.
          meaning: Sorry, we’ll be quieter.
        - target: Ya casi hemos terminado.
          meaning: We’ve nearly finished.
  Requests:
    ask-wake-up-call:
      intent: ask_wake_up_call
      target: ¿Me pueden llamar {time} para despertarme?
      english: Could you give me a wake-up call {time}?
      slots: {time: at_time=06:00}
      responses:
        - target: Claro, dígame el número de habitación.
          meaning: Of course, tell me your room number.
        - target: A esa hora no hay nadie en recepción.
          meaning: There’s nobody at reception at that time.
    wake-seven:
      target: ¿Pueden despertarme a las siete?
      english: Could you wake me at seven?
      responses:
        - target: Queda anotado.
          meaning: I’ve made a note.
        - target: ¿Qué habitación es?
          meaning: Which room is it?
          answers:
            - target: La habitación {room}.
              english: Room {room}.
              slots: {room: room_number}
            - target: Se lo escribo.
              english: I’ll write it down for you.
    send-up-more-towels:
      intent: ask_more_towels
      target: ¿Nos suben más toallas?
      english: Could you send up more towels?
      responses:
        - target: ¿De ducha o de manos?
          meaning: Bath or hand towels?
          answers:
            - target: De ducha.
              english: Bath towels.
            - target: De manos.
              english: Hand towels.
            - target: De las dos.
              english: Both.
        - target: Sí, en diez minutos.
          meaning: Yes, in ten minutes.
    need-another-pillow-blanket:
      target: Necesito otra almohada y una manta.
      english: I need another pillow and a blanket.
      responses:
        - target: Mire en el armario.
          meaning: Look in the wardrobe.
        - target: Enseguida se las llevan.
          meaning: They’ll bring them straight away.
    borrow-kettle:
      intent: ask_borrow_item
      target: ¿Me prestan {loan}?
      english: Could I borrow {loan}?
      slots: {loan: borrowed_item=kettle}
      responses:
        - target: Sí, ahora sube alguien.
          meaning: Yes, someone will come up now.
        - target: No tenemos, lo siento.
          meaning: We don’t have any, sorry.
    plug-adaptor:
      target: ¿Tienen un adaptador de enchufe?
      english: Do you have a plug adaptor?
      responses:
        - target: Sí, devuélvalo al salir.
          meaning: Yes, return it when you leave.
        - target: Los venden en la esquina.
          meaning: They sell them on the corner.
    ask-medicine-fridge:
      intent: ask_medicine_fridge
      target: ¿Pueden guardarme el medicamento en una nevera?
      english: Could you keep my medicine in a fridge?
      responses:
        - target: Sí, le ponemos su nombre.
          meaning: Yes, we’ll put your name on it.
        - target: Tiene una nevera en la habitación.
          meaning: You have a fridge in your room.
  Problems:
    key-doesn-work:
      intent: report_key_fault
      target: La llave no abre.
      english: The key doesn’t work.
      responses:
        - target: Se la activo otra vez.
          meaning: I’ll reactivate it.
        - target: Subo con usted.
          meaning: I’ll come up with you.
    air-conditioning-isn-working:
      intent: report_room_fault
      target: No funciona {fixture}.
      english: '{fixture} isn’t working.'
      slots: {fixture: fixture}
      responses:
        - target: ¿En qué habitación está?
          meaning: Which room are you in?
          answers:
            - target: En la {room}.
              english: In room {room}.
              slots: {room: room_number}
            - target: Se lo escribo.
              english: I’ll write it down for you.
        - target: Aviso a mantenimiento.
          meaning: I’ll tell maintenance.
    no-hot-water:
      intent: report_no_hot_water
      target: No sale agua caliente.
      english: There’s no hot water.
      responses:
        - target: Déjela correr un poco.
          meaning: Let it run a little.
        - target: Están arreglando la caldera.
          meaning: They’re fixing the boiler.
    very-noisy-change-rooms:
      intent: ask_change_room
      target: Hay mucho ruido, ¿puedo cambiar de habitación?
      english: It’s very noisy. Can I change rooms?
      responses:
        - target: Tengo una en la última planta.
          meaning: I have one on the top floor.
        - target: Hoy imposible; mañana, sí.
          meaning: Impossible today, but tomorrow you can.
    left-key-inside:
      target: Me he dejado la llave dentro.
      english: I’ve left my key inside.
      responses:
        - target: Le hago una copia.
          meaning: I’ll make you a copy.
        - target: Dígame su nombre, por favor.
          meaning: Tell me your name, please.
    toilet-blocked:
      target: El váter está atascado.
      english: The toilet is blocked.
      responses:
        - target: Ahora sube alguien.
          meaning: Someone will be right up.
        - target: Use mientras el de recepción.
          meaning: Use the one in reception meanwhile.
    get-safe-open:
      target: No consigo abrir la caja fuerte.
      english: I can’t get the safe open.
      responses:
        - target: Ahora se la abre el encargado.
          meaning: The manager will open it for you.
        - target: Espere cinco minutos y repita el código.
          meaning: Wait five minutes and re-enter the code.
    how-turn-heating:
      target: ¿Cómo se pone la calefacción?
      english: How do I turn the heating on?
      responses:
        - target: Con el mando de la pared.
          meaning: With the control on the wall.
        - target: Es central, se enciende por la tarde.
          meaning: It’s centrally controlled and comes on in the afternoon.
    report-room-dirty:
      intent: report_room_dirty
      target: No han limpiado la habitación.
      english: The room hasn’t been cleaned.
      responses:
        - target: Disculpe, mando a alguien ahora.
          meaning: Sorry, I’ll send someone now.
        - target: Todavía están haciendo su planta.
          meaning: They’re still doing your floor.
    report-bed-bugs:
      intent: report_bed_bugs
      target: Hay chinches en la habitación.
      english: There are bedbugs in the room.
      responses:
        - target: Le cambiamos de habitación ahora mismo.
          meaning: We’ll move you to another room right away.
        - target: Subo a verlo con usted.
          meaning: I’ll come up and look with you.
    ask-send-someone:
      intent: ask_send_someone
      target: ¿Puede mandar a alguien a mirarlo?
      english: Could you send someone to look at it?
      responses:
        - target: Ahora mismo mando a alguien.
          meaning: I’ll send someone right away.
        - target: El técnico viene mañana por la mañana.
          meaning: The technician is coming tomorrow morning.
    report-lost-room-key:
      intent: report_lost_room_key
      target: He perdido la llave de la habitación.
      english: I’ve lost my room key.
      responses:
        - target: Ahora mismo le doy otra.
          meaning: I’ll give you another right away.
        - target: Necesito un documento de identidad, por favor.
          meaning: I need some ID, please.
  Leaving:
    what-time-check-out:
      intent: ask_checkout_time
      target: ¿A qué hora hay que dejar la habitación?
      english: What time is check-out?
      responses:
        - target: Antes de las doce.
          meaning: Before twelve.
        - target: A las once, por favor.
          meaning: At eleven, please.
    check-out-little-later:
      intent: ask_late_checkout
      target: ¿Podemos salir un poco más tarde?
      english: Could we check out a little later?
      responses:
        - target: Hasta la una, sin coste.
          meaning: Until one, at no charge.
        - target: Con un suplemento de veinte euros.
          meaning: For a twenty-euro supplement.
    stay-more-night:
      intent: ask_extra_night
      target: Quería quedarme una noche más.
      english: I’d like to stay one more night.
      responses:
        - target: Sin problema, en la misma habitación.
          meaning: No problem, in the same room.
        - target: Tendría que cambiar de habitación.
          meaning: You’d have to change rooms.
    had-anything-minibar:
      speakerRole: staff
      target: ¿Han tomado algo del minibar?
      english: Have you had anything from the minibar?
      responses:
        - target: No, nada.
          meaning: No, nothing.
        - target: Dos botellas de agua.
          meaning: Two bottles of water.
    what-charge:
      target: ¿Qué es este cargo?
      english: What is this charge?
      responses:
        - target: Es la tasa turística.
          meaning: It’s the tourist tax.
        - target: Es un error, lo anulo.
          meaning: It’s a mistake, I’ll cancel it.
    email-invoice:
      target: ¿Me manda la factura por correo electrónico?
      english: Could you email me the invoice?
      responses:
        - target: Escríbame aquí la dirección.
          meaning: Write the address here for me.
        - target: ¿A su nombre o al de una empresa?
          meaning: In your name or a company’s?
          answers:
            - target: A mi nombre.
              english: In my name.
            - target: A nombre de mi empresa.
              english: In my company’s name.
    keep-cases-until-afternoon:
      target: ¿Nos guardan las maletas hasta la tarde?
      english: Could you keep our cases until the afternoon?
      responses:
        - target: Sí, tome este resguardo.
          meaning: Yes, take this ticket.
        - target: Solo hasta las seis.
          meaning: Only until six.
    book-taxi-tomorrow:
      target: ¿Me pide un taxi para mañana?
      english: Could you book me a taxi for tomorrow?
      responses:
        - target: ¿A qué hora lo quiere?
          meaning: What time do you want it?
          answers:
            - target: '{time}.'
              english: '{time}.'
              slots: {time: at_time}
            - target: A primera hora.
              english: First thing.
        - target: Avíseme al bajar, tarda muy poco.
          meaning: Tell me when you come down, it’s very quick.
    how-stay:
      speakerRole: staff
      target: ¿Qué tal la estancia?
      english: How was your stay?
      responses:
        - target: Estupenda, gracias.
          meaning: Wonderful, thank you.
        - target: Bien, aunque con algo de ruido.
          meaning: Good, though a bit noisy.
    check-out-hotel:
      intent: check_out_hotel
      target: Quería dejar la habitación.
      english: I’d like to check out.
      responses:
        - target: ¿Qué número tiene?
          meaning: What’s your room number?
          answers:
            - target: La habitación {room}.
              english: Room {room}.
              slots: {room: room_number}
            - target: Aquí tiene la llave.
              english: Here’s the key.
        - target: Está todo pagado. Buen viaje.
          meaning: It’s all paid. Have a good trip.
    ask-leave-luggage:
      intent: ask_leave_luggage
      target: ¿Podemos dejar aquí el equipaje {until}?
      english: Can we leave our luggage here {until}?
      slots: {until: until_time=17:00}
      responses:
        - target: Sí, lo guardo en el cuarto de maletas.
          meaning: Yes, I’ll put it in the luggage room.
        - target: Lo siento, no tenemos sitio.
          meaning: Sorry, we have no room.
