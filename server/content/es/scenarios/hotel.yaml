note: >-
  Open with “Buenos días” or, after lunch, “Buenas tardes”. Hotels must register their guests,
  so have everyone’s passport ready. A “habitación doble” often has twin beds; Catalonia and
  the Balearics, among others, add a tourist tax.
sections:
  Checking in:
    booking-tonight:
      target: Tengo una reserva para esta noche.
      english: I have a booking for tonight.
      responses:
        - target: ¿A nombre de quién?
          meaning: In whose name?
        - target: No la encuentro, ¿tiene el localizador?
          meaning: I can’t find it. Do you have the reference?
    vacancies:
      target: ¿Tienen habitaciones libres?
      english: Do you have any vacancies?
      responses:
        - target: ¿Para cuántas noches?
          meaning: For how many nights?
        - target: Lo siento, está todo lleno.
          meaning: Sorry, we’re full.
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
    double-bed-or-twin:
      speakerRole: staff
      target: ¿Cama de matrimonio o dos camas?
      english: A double bed or twin beds?
      responses:
        - target: De matrimonio.
          meaning: A double bed.
        - target: Dos camas separadas.
          meaning: Two separate beds.
    room-ready:
      target: ¿Está lista la habitación?
      english: Is the room ready?
      responses:
        - target: Sí, es en la tercera planta.
          meaning: Yes, it’s on the third floor.
        - target: Estará a partir de las tres.
          meaning: It will be from three.
    prefer-quiet-room:
      target: Prefiero una habitación tranquila.
      english: I’d prefer a quiet room.
      responses:
        - target: Le doy una interior.
          meaning: I’ll give you one facing the inner courtyard.
        - target: Solo quedan las que dan a la calle.
          meaning: Only street-facing ones are left.
    breakfast-included:
      target: ¿Está incluido el desayuno?
      english: Is breakfast included?
      responses:
        - target: Sí, de siete a diez y media.
          meaning: Yes, from seven to half past ten.
        - target: No, son doce euros por persona.
          meaning: No, it’s twelve euros each.
    lift:
      target: ¿Hay ascensor?
      english: Is there a lift?
      responses:
        - target: Al fondo del pasillo.
          meaning: At the end of the corridor.
        - target: No, pero le subimos las maletas.
          meaning: No, but we’ll carry your cases up.
    where-park:
      target: ¿Dónde puedo aparcar?
      english: Where can I park?
      responses:
        - target: Tenemos garaje; dígame la matrícula.
          meaning: We have a garage; tell me your registration.
        - target: Hay un aparcamiento en la plaza.
          meaning: There’s a car park in the square.
    put-cot:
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
    send-up-more-towels:
      target: ¿Nos suben más toallas?
      english: Could you send up more towels?
      responses:
        - target: ¿De ducha o de manos?
          meaning: Bath or hand towels?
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
      target: ¿Me prestan un hervidor de agua?
      english: Could I borrow a kettle?
      responses:
        - target: Sí, le subimos uno.
          meaning: Yes, we’ll send one up.
        - target: No hay, pero pida agua en el bar.
          meaning: There isn’t one, but ask for water at the bar.
    plug-adaptor:
      target: ¿Tienen un adaptador de enchufe?
      english: Do you have a plug adaptor?
      responses:
        - target: Sí, devuélvalo al salir.
          meaning: Yes, return it when you leave.
        - target: Los venden en la esquina.
          meaning: They sell them on the corner.
    tap-water-drinkable:
      target: ¿Se puede beber el agua del grifo?
      english: Is the tap water drinkable?
      responses:
        - target: Sí, es muy buena.
          meaning: Yes, it’s very good.
        - target: Es potable, pero sabe a cloro.
          meaning: It’s safe, but it tastes of chlorine.
    laundry-service:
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
    wake-seven:
      target: ¿Pueden despertarme a las siete?
      english: Could you wake me at seven?
      responses:
        - target: Queda anotado.
          meaning: I’ve made a note.
        - target: ¿Qué habitación es?
          meaning: Which room is it?
    shall-clean-room:
      speakerRole: staff
      target: ¿Le hago la habitación?
      english: Shall I clean your room?
      responses:
        - target: Sí, ya salimos.
          meaning: Yes, we’re just going out.
        - target: Hoy no hace falta.
          meaning: There’s no need today.
  Problems:
    key-doesn-work:
      target: La llave no abre.
      english: The key doesn’t work.
      responses:
        - target: Se la activo otra vez.
          meaning: I’ll reactivate it.
        - target: Subo con usted.
          meaning: I’ll come up with you.
    air-conditioning-isn-working:
      target: No funciona el aire acondicionado.
      english: The air conditioning isn’t working.
      responses:
        - target: ¿Tiene la ventana cerrada?
          meaning: Is your window shut?
        - target: Aviso a mantenimiento.
          meaning: I’ll tell maintenance.
    no-hot-water:
      target: No sale agua caliente.
      english: There’s no hot water.
      responses:
        - target: Déjela correr un poco.
          meaning: Let it run a little.
        - target: Están arreglando la caldera.
          meaning: They’re fixing the boiler.
    very-noisy-change-rooms:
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
  Leaving:
    what-time-check-out:
      target: ¿A qué hora hay que dejar la habitación?
      english: What time is check-out?
      responses:
        - target: Antes de las doce.
          meaning: Before twelve.
        - target: A las once, por favor.
          meaning: At eleven, please.
    check-out-little-later:
      target: ¿Podemos salir un poco más tarde?
      english: Could we check out a little later?
      responses:
        - target: Hasta la una, sin coste.
          meaning: Until one, at no charge.
        - target: Con un suplemento de veinte euros.
          meaning: For a twenty-euro supplement.
    stay-more-night:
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
