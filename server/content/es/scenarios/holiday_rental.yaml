note: >-
  Hosts must register their guests, so expect to give passport details. The “planta baja” is the ground floor, and older buildings may have
  no lift. Rubbish goes in the street containers: yellow for packaging, blue for paper and green for glass. Keep the noise down at night.
sections:
  Arriving:
    what-time-arriving:
      speakerRole: staff
      target: ¿A qué hora piensan llegar?
      english: What time do you expect to arrive?
      responses:
        - target: '{around}.'
          meaning: '{around}.'
          slots: {around: around_time}
        - target: Le aviso cuando estemos cerca.
          meaning: I’ll let you know when we’re close.
    state-arrival-time:
      intent: state_arrival_time
      target: Llegaremos {around}.
      english: We’ll arrive {around}.
      slots: {around: around_time}
      responses:
        - target: Perfecto, les espero en el portal.
          meaning: Perfect, I’ll wait for you at the street door.
        - target: A esa hora no estoy; les dejo las llaves en una caja.
          meaning: I’m not there then; I’ll leave the keys in a box.
    ask-collect-keys:
      intent: ask_collect_keys
      target: ¿Dónde recojo las llaves?
      english: Where do I collect the keys?
      responses:
        - target: En la cajita que hay junto a la puerta.
          meaning: From the little box by the door.
        - target: Se las doy yo en persona.
          meaning: I’ll give them to you in person.
    ask-door-code:
      intent: ask_door_code
      target: ¿Cuál es el código de la puerta?
      english: What’s the door code?
      responses:
        - target: Se lo mando por mensaje.
          meaning: I’ll text it to you.
        - target: No hay código; llame al telefonillo.
          meaning: There’s no code; ring the entryphone.
    ask-rental-steps:
      intent: ask_rental_steps
      target: ¿Hay escalones para llegar al piso?
      english: Are there any steps up to the flat?
      responses:
        - target: Es un tercero sin ascensor.
          meaning: It’s on the third floor, with no lift.
        - target: No, hay rampa y ascensor.
          meaning: No, there’s a ramp and a lift.
    need-guest-documents:
      speakerRole: staff
      target: Necesito los documentos de todos para el registro.
      english: I need everyone’s ID for the register.
      responses:
        - target: Aquí están.
          meaning: Here they are.
        - target: Ya he enviado los datos por internet.
          meaning: I’ve already sent the details online.
    ask-deposit-return:
      intent: ask_deposit_return
      target: ¿Cuándo me devuelven la fianza?
      english: When do I get the deposit back?
      responses:
        - target: Al final, después de revisarlo todo.
          meaning: At the end, after the inspection.
        - target: En una semana, en la tarjeta.
          meaning: Within a week, on your card.
  The flat:
    ask-appliance-use:
      intent: ask_appliance_use
      target: ¿Cómo funciona {appliance}?
      english: How does {appliance} work?
      slots: {appliance: appliance}
      responses:
        - target: Venga, que se lo enseño.
          meaning: Come, I’ll show you.
        - target: Las instrucciones están en la carpeta.
          meaning: The instructions are in the folder.
    ask-rubbish-disposal:
      intent: ask_rubbish_disposal
      target: ¿Dónde se tira la basura?
      english: Where does the rubbish go?
      responses:
        - target: En los contenedores de la calle.
          meaning: In the containers in the street.
        - target: En el cubo del portal, por la noche.
          meaning: In the bin at the street door, in the evening.
    no-noise-at-night:
      speakerRole: staff
      target: Por favor, no hagan ruido por la noche.
      english: Please don’t make noise at night.
      responses:
        - target: No se preocupe.
          meaning: Don’t worry.
        - target: ¿A partir de qué hora?
          meaning: From what time?
    ask-launderette:
      intent: ask_launderette
      target: ¿Dónde puedo lavar la ropa?
      english: Where can I wash my clothes?
      responses:
        - target: Hay una lavandería de autoservicio cerca.
          meaning: There’s a launderette nearby.
        - target: La lavadora está en el patio.
          meaning: The washing machine is in the yard.
    ask-leave-keys:
      intent: ask_leave_keys
      target: ¿Dónde dejo las llaves al irme?
      english: Where do I leave the keys when I go?
      responses:
        - target: En la mesa, y tire de la puerta.
          meaning: On the table, and pull the door shut.
        - target: En el buzón.
          meaning: In the letterbox.
  Problems:
    report-power-cut:
      intent: report_power_cut
      target: Se ha ido la luz.
      english: There’s no electricity.
      responses:
        - target: Suba el interruptor del cuadro de la entrada.
          meaning: Flip up the switch in the fuse box in the hall.
        - target: Es un corte en todo el barrio.
          meaning: It’s a power cut in the whole area.
    report-water-leak:
      intent: report_water_leak
      target: Hay una fuga de agua.
      english: There’s a water leak.
      responses:
        - target: Cierre la llave de paso; voy para allá.
          meaning: Turn off the stopcock; I’m on my way.
        - target: ¿Dónde?
          meaning: Where?
          answers:
            - target: En el baño.
              english: In the bathroom.
            - target: En la cocina.
              english: In the kitchen.
            - target: En el techo.
              english: In the ceiling.
    report-blocked-toilet:
      intent: report_blocked_toilet
      target: Se ha atascado el váter.
      english: The toilet is blocked.
      responses:
        - target: No tire de la cadena; mando al fontanero.
          meaning: Don’t flush; I’ll send the plumber.
        - target: Hay un desatascador debajo del lavabo.
          meaning: There’s a plunger under the basin.
    report-gas-smell:
      intent: report_gas_smell
      target: Huele a gas.
      english: I can smell gas.
      responses:
        - target: No encienda nada ni toque los interruptores; abra las ventanas y salga.
          meaning: Don’t light anything or touch the switches; open the windows and get out.
        - target: Salga y llame al uno, uno, dos desde la calle.
          meaning: Get out and call 112 from the street.
    report-gas-bottle-empty:
      target: Se ha acabado la bombona de butano.
      english: The gas bottle has run out.
      responses:
        - target: Hay una llena en el balcón.
          meaning: There’s a full one on the balcony.
        - target: Esta tarde le llevo otra.
          meaning: I’ll bring you another this afternoon.
    report-locked-out:
      intent: report_locked_out
      target: Me he dejado las llaves dentro y no puedo entrar.
      english: I’ve left the keys inside and can’t get in.
      responses:
        - target: Voy con una copia.
          meaning: I’ll come with a spare.
        - target: Habrá que llamar a un cerrajero.
          meaning: We’ll have to call a locksmith.
  Hostels and campsites:
    ask-dorm-bed:
      intent: ask_dorm_bed
      target: ¿Tienen una cama en habitación compartida?
      english: Do you have a bed in a dorm?
      responses:
        - target: Sí, a veintidós euros.
          meaning: Yes, at twenty-two euros.
        - target: ¿Para cuántas noches?
          meaning: For how many nights?
          answers:
            - target: Solo esta noche.
              english: Just tonight.
            - target: '{nights}.'
              english: '{nights}.'
              slots: {nights: night_count}
    ask-female-dorm:
      intent: ask_female_dorm
      target: ¿Hay una habitación compartida solo para mujeres?
      english: Is there a women-only dorm?
      responses:
        - target: Sí, de seis camas.
          meaning: Yes, with six beds.
        - target: No, todas son mixtas.
          meaning: No, they’re all mixed.
    ask-pilgrim-stamp:
      target: ¿Me sella la credencial del peregrino?
      english: Could you stamp my pilgrim passport?
      responses:
        - target: Claro. ¡Buen Camino!
          meaning: Of course. Have a good Camino!
        - target: No tenemos sello; pruebe en la iglesia.
          meaning: We have no stamp; try the church.
    ask-use-kitchen:
      intent: ask_use_kitchen
      target: ¿Puedo usar la cocina?
      english: Can I use the kitchen?
      responses:
        - target: Sí, pero déjela recogida.
          meaning: Yes, but leave it tidy.
        - target: Solo hay microondas.
          meaning: There’s only a microwave.
    ask-camping-pitch:
      intent: ask_camping_pitch
      target: ¿Tienen una parcela para una tienda de campaña?
      english: Do you have a pitch for a tent?
      responses:
        - target: Sí, son veinte euros la noche.
          meaning: Yes, it’s twenty euros a night.
        - target: Estamos completos.
          meaning: We’re full.
    ask-campervan-pitch:
      intent: ask_campervan_pitch
      target: ¿Tienen una parcela con electricidad para una autocaravana?
      english: Do you have a campervan pitch with electricity?
      responses:
        - target: Sí, treinta y cinco euros con la luz.
          meaning: Yes, thirty-five euros with electricity.
        - target: Solo quedan sin toma de corriente.
          meaning: There are only ones without a hook-up left.
    ask-showers:
      intent: ask_showers
      target: ¿Dónde están las duchas?
      english: Where are the showers?
      responses:
        - target: Al fondo, junto a los baños.
          meaning: At the far end, next to the toilets.
        - target: Por allí, pero hace falta una ficha.
          meaning: That way, but you need a token.
    ask-barbecue-allowed:
      intent: ask_barbecue_allowed
      target: ¿Podemos hacer una barbacoa aquí?
      english: Can we have a barbecue here?
      responses:
        - target: Solo en la zona habilitada.
          meaning: Only in the designated area.
        - target: No, está prohibido por el riesgo de incendio.
          meaning: No, it’s banned because of the fire risk.
    ask-camper-service:
      intent: ask_camper_service
      target: ¿Dónde puedo vaciar el váter de la autocaravana y cargar agua?
      english: Where can I empty the camper’s toilet and fill up with water?
      responses:
        - target: Hay un punto de vaciado junto a la entrada.
          meaning: There’s a service point by the entrance.
        - target: Aquí no, tiene que ir a un área de autocaravanas.
          meaning: Not here; you need to go to a motorhome stopover.
    ask-overnight-parking:
      intent: ask_overnight_parking
      target: ¿Podemos pasar la noche aquí con la autocaravana?
      english: Can we stay here overnight in the camper?
      responses:
        - target: Sí, pero sin sacar mesas ni sillas.
          meaning: Yes, but don’t put out tables or chairs.
        - target: No, aquí está prohibido.
          meaning: No, it isn’t allowed here.
