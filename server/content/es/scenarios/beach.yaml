note: >-
  Beaches are public and free; you pay only for loungers and shades, so greet the attendant before taking one. A green flag means swim,
  yellow means take care and red means stay out. Cover up when you leave the sand, and never leave valuables unattended.
sections:
  Settling in:
    how-much-two-loungers:
      isKeyPhrase: true
      isWidgetEligible: true
      answerInput: price
      target: ¿Cuánto cuestan dos hamacas y una sombrilla?
      english: How much are two loungers and a parasol?
      responses:
        - target: Dieciocho euros todo el día.
          meaning: Eighteen euros for the day.
        - target: Están todas ocupadas.
          meaning: They’re all taken.
    front-row-or-further:
      speakerRole: staff
      target: ¿En primera fila o más atrás?
      english: In the front row or further back?
      responses:
        - target: Cerca del agua.
          meaning: Near the water.
        - target: Donde haya más sombra.
          meaning: Wherever there’s most shade.
    come-collect-loungers:
      speakerRole: staff
      target: Vengo a cobrar las hamacas.
      english: I’ve come to take payment for the loungers.
      responses:
        - target: ¿Puedo pagar con tarjeta?
          meaning: Can I pay by card?
        - target: Ya hemos pagado, aquí está el tique.
          meaning: We’ve paid, here’s the ticket.
    go-lunch-come-back:
      target: ¿Podemos irnos a comer y volver?
      english: Can we go for lunch and come back?
      responses:
        - target: Sí, dejen las toallas.
          meaning: Yes, leave your towels.
        - target: Sí, pero recojo a las siete.
          meaning: Yes, but I pack up at seven.
    put-parasol-up-here:
      target: ¿Puedo poner aquí mi sombrilla?
      english: Can I put my parasol up here?
      responses:
        - target: Sí, clávela bien, que hay viento.
          meaning: Yes, push it well in, it’s windy.
        - target: Aquí no, es el paso de las barcas.
          meaning: Not here, this is the boat lane.
    showers-changing-rooms:
      isKeyPhrase: true
      isWidgetEligible: true
      target: ¿Hay duchas y vestuarios?
      english: Are there showers and changing rooms?
      responses:
        - target: Junto a la pasarela.
          meaning: By the boardwalk.
        - target: Solo hay para los pies.
          meaning: There are only foot showers.
    lockers-things:
      target: ¿Hay taquillas para dejar las cosas?
      english: Are there lockers for our things?
      responses:
        - target: En el paseo.
          meaning: On the promenade.
        - target: No, no pierdan de vista sus cosas.
          meaning: No, keep an eye on your things.
    dogs-allowed-beach:
      target: ¿Se permiten perros en esta playa?
      english: Are dogs allowed on this beach?
      responses:
        - target: Solo en invierno.
          meaning: Only in winter.
        - target: En la zona del final, sí.
          meaning: In the area at the end, yes.
  Swimming:
    swimming-allowed-today:
      isKeyPhrase: true
      isWidgetEligible: true
      target: ¿Está permitido bañarse hoy?
      english: Is swimming allowed today?
      responses:
        - target: Sí, hay bandera verde.
          meaning: Yes, the flag is green.
        - target: Solo donde haga pie, hay bandera amarilla.
          meaning: Only within your depth, the flag is yellow.
        - target: No, hay bandera roja.
          meaning: No, the flag is red.
    currents:
      isKeyPhrase: true
      target: ¿Hay corrientes?
      english: Are there currents?
      responses:
        - target: Sí, aléjese de las rocas.
          meaning: Yes, keep away from the rocks.
        - target: Hoy está tranquilo.
          meaning: It’s calm today.
    until-when-lifeguard:
      answerInput: time
      target: ¿Hasta qué hora hay socorrista?
      english: Until when is there a lifeguard?
      responses:
        - target: Hasta las siete.
          meaning: Until seven.
        - target: Fuera de temporada no hay.
          meaning: There isn’t one out of season.
    get-deep-quickly:
      target: ¿Cubre enseguida?
      english: Does it get deep quickly?
      responses:
        - target: No, va poco a poco.
          meaning: No, it’s gradual.
        - target: Sí, ojo con los niños.
          meaning: Yes, watch the children.
    seen-jellyfish:
      target: ¿Han visto medusas?
      english: Have you seen any jellyfish?
      responses:
        - target: Hoy, ninguna.
          meaning: None today.
        - target: Bastantes, mejor no entre.
          meaning: Quite a few, better not go in.
    what-time-tide-come:
      answerInput: time
      target: ¿A qué hora sube la marea?
      english: What time does the tide come in?
      responses:
        - target: La pleamar es a las cinco.
          meaning: High tide is at five.
        - target: Aquí casi no se nota.
          meaning: You hardly notice it here.
    beach-wheelchair-water:
      target: ¿Tienen silla anfibia?
      english: Do you have a beach wheelchair for the water?
      responses:
        - target: Sí, y le ayudamos a entrar.
          meaning: Yes, and we’ll help you in.
        - target: Hay que pedir hora.
          meaning: You need to book a time.
    hire-out-boards-or:
      target: ¿Alquilan tablas o kayaks?
      english: Do you hire out boards or kayaks?
      responses:
        - target: Por horas, con chaleco.
          meaning: By the hour, with a life jacket.
        - target: Hoy no, hace mucho viento.
          meaning: Not today, it’s too windy.
  Food and problems:
    beach-bar-nearby:
      isKeyPhrase: true
      isWidgetEligible: true
      target: ¿Hay algún chiringuito cerca?
      english: Is there a beach bar nearby?
      responses:
        - target: A cien metros.
          meaning: A hundred metres away.
        - target: Solo un quiosco de helados.
          meaning: Only an ice-cream kiosk.
    been-stung-jellyfish:
      intent: report_jellyfish_sting
      target: Me ha picado una medusa.
      english: I’ve been stung by a jellyfish.
      responses:
        - target: No se frote; lávese con agua de mar.
          meaning: Don’t rub it; rinse with seawater.
        - target: Venga al puesto de socorro.
          meaning: Come to the first-aid post.
    stepped-sea-urchin:
      target: He pisado un erizo.
      english: I’ve stepped on a sea urchin.
      responses:
        - target: Siéntese, que le miro el pie.
          meaning: Sit down and I’ll look at your foot.
        - target: Eso se lo quitan en el centro de salud.
          meaning: They’ll get that out at the health centre.
    go-past-buoys:
      speakerRole: staff
      target: No puede pasar de las boyas.
      english: You can’t go past the buoys.
      responses:
        - target: Entendido, ya vuelvo.
          meaning: Understood, I’m coming back.
        - target: ¿Dónde se puede nadar?
          meaning: Where can I swim?
    watch-things-moment:
      intent: ask_watch_belongings
      target: ¿Me vigila las cosas un momento?
      english: Would you watch my things for a moment?
      responses:
        - target: Sí, báñese sin prisa.
          meaning: Yes, take your time swimming.
        - target: Lo siento, ya nos vamos.
          meaning: Sorry, we’re just leaving.
