note: >-
  Catch the bartender’s eye with “Hola” or “Cuando pueda”, as there is no queue. In most bars you run a tab and pay on leaving; late-night
  places charge for each round. Beer comes small and cold, and spirits are poured generously.
sections:
  Arriving:
    what-having:
      speakerRole: staff
      target: ¿Qué van a tomar?
      english: What are you having?
      responses:
        - target: '{beers}, por favor.'
          meaning: '{beers}, please.'
          slots: {beers: beer_count}
        - target: ¿Nos deja ver la carta?
          meaning: Could we see the menu?
    room-bar:
      target: ¿Hay sitio en la barra?
      english: Is there room at the bar?
      responses:
        - target: Al fondo hay un hueco.
          meaning: There’s a gap at the far end.
        - target: Estos señores ya se van.
          meaning: These people are just leaving.
    serve-outside-tables:
      target: ¿Atienden en las mesas de fuera?
      english: Do you serve the outside tables?
      responses:
        - target: Sí, ahora sale mi compañero.
          meaning: Yes, my colleague will be out shortly.
        - target: No, se pide aquí.
          meaning: No, you order here.
    entry-charge:
      answerInput: price
      target: ¿Hay que pagar entrada?
      english: Is there an entry charge?
      responses:
        - target: Diez euros con consumición.
          meaning: Ten euros including a drink.
        - target: No, la entrada es libre.
          meaning: No, it’s free to come in.
    see-id:
      speakerRole: staff
      target: ¿Me enseña un documento, por favor?
      english: Can I see some ID, please?
      responses:
        - target: Aquí tiene mi pasaporte.
          meaning: Here’s my passport.
        - target: Lo he dejado en el hotel.
          meaning: I’ve left it at the hotel.
    children-allowed:
      target: ¿Pueden entrar niños?
      english: Are children allowed in?
      responses:
        - target: Sí, con un adulto.
          meaning: Yes, with an adult.
        - target: Por la noche, no.
          meaning: Not at night.
    order-any-drink:
      target: Para mí, {drink}, por favor.
      english: '{drink} for me, please.'
      slots: {drink: drink=sangria}
      responses:
        - target: Ahora mismo.
          meaning: Right away.
        - target: De eso no tenemos, lo siento.
          meaning: We don’t have that, sorry.
  Beer:
    small-draught-beer:
      intent: order_beers
      target: '{beers}, por favor.'
      english: '{beers}, please.'
      slots: {beers: beer_count=1}
      responses:
        - target: ¿Tamaño pequeño o doble?
          meaning: Small or double size?
          answers:
            - target: Pequeño.
              english: Small.
            - target: Doble.
              english: Double.
        - target: Un momento, que cambio el barril.
          meaning: One moment, I’m changing the barrel.
    which-beers-tap:
      target: ¿Qué cervezas tienen de grifo?
      english: Which beers are on tap?
      responses:
        - target: Rubia y tostada.
          meaning: Lager and amber.
        - target: Solo una; el resto, en botella.
          meaning: Just one; the rest are bottled.
    lemon-shandy:
      target: Una clara con limón.
      english: A lemon shandy.
      responses:
        - target: ¿En copa o en jarra?
          meaning: In a glass or a tankard?
          answers:
            - target: En copa.
              english: In a glass.
            - target: En jarra.
              english: In a tankard.
        - target: Solo la tengo con gaseosa.
          meaning: I can only do it with clear lemonade.
    really-cold-bottle-beer:
      target: Un tercio bien frío.
      english: A really cold bottle of beer.
      responses:
        - target: ¿Quiere vaso?
          meaning: Do you want a glass?
          answers:
            - target: Sí, por favor.
              english: Yes, please.
            - target: No, gracias.
              english: No, thank you.
        - target: Fríos solo quedan botellines.
          meaning: Only the small bottles are cold.
    craft-beer:
      target: ¿Tienen alguna cerveza artesana?
      english: Do you have any craft beer?
      responses:
        - target: Una de aquí, bastante amarga.
          meaning: A local one, quite bitter.
        - target: No, solo las de siempre.
          meaning: No, just the usual ones.
    ask-local-beer:
      intent: ask_local_beer
      target: ¿Tienen alguna cerveza de la zona?
      english: Do you have a local beer?
      responses:
        - target: La de grifo es de aquí.
          meaning: The draught one is from here.
        - target: No, solo marcas nacionales.
          meaning: No, only national brands.
  Wine:
    glass-red-wine:
      intent: order_red_wine
      target: Una copa de vino tinto.
      english: A glass of red wine.
      responses:
        - target: ¿Rioja o Ribera?
          meaning: Rioja or Ribera del Duero?
          answers:
            - target: Un rioja.
              english: A Rioja.
            - target: Un ribera.
              english: A Ribera.
        - target: ¿Joven o crianza?
          meaning: Young or oak-aged?
          answers:
            - target: Joven.
              english: Young.
            - target: Crianza.
              english: Oak-aged.
    order-white-wine:
      intent: order_white_wine
      target: Una copa de vino blanco, por favor.
      english: A glass of white wine, please.
      responses:
        - target: ¿Seco o semidulce?
          meaning: Dry or medium sweet?
          answers:
            - target: Seco.
              english: Dry.
            - target: Semidulce.
              english: Medium sweet.
        - target: Le pongo un verdejo.
          meaning: I’ll pour you a Verdejo.
    dry-white:
      target: Un blanco seco, por favor.
      english: A dry white, please.
      responses:
        - target: Tengo verdejo y albariño.
          meaning: I have Verdejo and Albariño.
        - target: Pruebe este, a ver si le gusta.
          meaning: Try this and see if you like it.
    red-wine-lemonade:
      target: Un tinto de verano.
      english: A red wine with lemonade.
      responses:
        - target: ¿Con limón o con gaseosa?
          meaning: With lemon soda or clear lemonade?
          answers:
            - target: Con limón.
              english: With lemon soda.
            - target: Con gaseosa.
              english: With clear lemonade.
        - target: ¿Le echo un poco de vermú?
          meaning: Shall I add a splash of vermouth?
          answers:
            - target: Sí, por favor.
              english: Yes, please.
            - target: No, gracias.
              english: No, thank you.
    make-sangria-yourselves:
      target: ¿La sangría la hacen ustedes?
      english: Do you make the sangria yourselves?
      responses:
        - target: Sí, pero solo por jarras.
          meaning: Yes, but only by the jug.
        - target: No, viene ya hecha.
          meaning: No, it comes ready made.
    vermouth-tap:
      target: Un vermú de grifo.
      english: A vermouth on tap.
      responses:
        - target: ¿Con sifón?
          meaning: With soda?
          answers:
            - target: Sí, por favor.
              english: Yes, please.
            - target: No, gracias.
              english: No, thank you.
        - target: ¿Rojo o blanco?
          meaning: Red or white?
          answers:
            - target: Rojo.
              english: Red.
            - target: Blanco.
              english: White.
    serve-cava-glass:
      target: ¿Sirven cava por copas?
      english: Do you serve cava by the glass?
      responses:
        - target: Sí, le abro una botella.
          meaning: Yes, I’ll open a bottle.
        - target: Solo por botellas.
          meaning: Only by the bottle.
  Spirits and soft drinks:
    gin-tonic:
      target: Una ginebra con tónica.
      english: A gin and tonic.
      responses:
        - target: ¿Qué ginebra le pongo?
          meaning: Which gin would you like?
          answers:
            - target: La de la casa.
              english: The house one.
            - target: Esa de ahí.
              english: That one there.
        - target: ¿En copa de balón?
          meaning: In a balloon glass?
          answers:
            - target: Sí, por favor.
              english: Yes, please.
            - target: Me da igual.
              english: I don’t mind.
    tell-when-stop-pouring:
      speakerRole: staff
      target: Usted me dice cuándo paro.
      english: Tell me when to stop pouring.
      responses:
        - target: Así está bien.
          meaning: That’s enough.
        - target: Un poco más.
          meaning: A bit more.
    rum-cola-not-too:
      target: Un ron con cola, poco cargado.
      english: A rum and cola, not too strong.
      responses:
        - target: ¿Blanco o añejo?
          meaning: White or aged?
          answers:
            - target: Blanco.
              english: White.
            - target: Añejo.
              english: Aged.
        - target: Le dejo el refresco al lado.
          meaning: I’ll leave the mixer beside it.
    make-cocktails:
      target: ¿Hacen cócteles?
      english: Do you make cocktails?
      responses:
        - target: Los clásicos, sí.
          meaning: The classics, yes.
        - target: No, solo combinados.
          meaning: No, just spirits with mixers.
    alcohol-free-beer:
      target: Una cerveza sin alcohol.
      english: An alcohol-free beer.
      responses:
        - target: ¿Le vale una cero cero?
          meaning: Is a zero per cent one all right?
          answers:
            - target: Sí, perfecto.
              english: Yes, perfect.
            - target: No, gracias.
              english: No, thank you.
        - target: La tengo tostada, en botella.
          meaning: I have an amber one, bottled.
    grape-juice-ice:
      target: Un mosto con hielo.
      english: A grape juice with ice.
      responses:
        - target: ¿Con una rodaja de naranja?
          meaning: With a slice of orange?
          answers:
            - target: Sí, por favor.
              english: Yes, please.
            - target: No, gracias.
              english: No, thank you.
        - target: No tengo, ¿un zumo de piña?
          meaning: I have none. A pineapple juice?
          answers:
            - target: Sí, perfecto.
              english: Yes, perfect.
            - target: No, mejor un agua.
              english: No, a water instead.
    sparkling-water-lemon:
      target: Un agua con gas y limón.
      english: A sparkling water with lemon.
      responses:
        - target: ¿Le pongo hielo?
          meaning: Shall I add ice?
          answers:
            - target: Sí, por favor.
              english: Yes, please.
            - target: No, gracias.
              english: No, thank you.
        - target: Solo la tengo del tiempo.
          meaning: I only have it at room temperature.
    anything-nibble:
      intent: ask_bar_snacks
      target: ¿Tienen algo para picar?
      english: Do you have anything to nibble?
      responses:
        - target: Aceitunas y patatas fritas.
          meaning: Olives and crisps.
        - target: La cocina ya ha cerrado.
          meaning: The kitchen has closed.
    ask-alcohol-free:
      intent: ask_alcohol_free
      target: ¿Qué tienen sin alcohol?
      english: What do you have without alcohol?
      responses:
        - target: Refrescos, zumos y mosto.
          meaning: Soft drinks, juices and grape juice.
        - target: Le puedo hacer un cóctel sin alcohol.
          meaning: I can make you an alcohol-free cocktail.
    order-without-ice:
      intent: order_without_ice
      target: Sin hielo, por favor.
      english: No ice, please.
      responses:
        - target: Sin hielo, vale.
          meaning: No ice, OK.
        - target: Le aviso de que no está frío.
          meaning: I should warn you it isn’t chilled.
  Staying on:
    shall-get-another:
      speakerRole: staff
      target: ¿Les pongo otra?
      english: Shall I get you another?
      responses:
        - target: Sí, lo mismo.
          meaning: Yes, same again.
        - target: No, ya nos vamos.
          meaning: No, we’re off now.
    another-round:
      intent: order_same_again
      target: Otra ronda, por favor.
      english: Another round, please.
      responses:
        - target: ¿Lo mismo para todos?
          meaning: The same for everyone?
          answers:
            - target: Sí, lo mismo.
              english: Yes, the same.
            - target: Para mí, un agua.
              english: A water for me.
        - target: La última, que cerramos.
          meaning: The last one, we’re closing.
    showing-match:
      target: ¿Van a poner el partido?
      english: Will you be showing the match?
      responses:
        - target: Sí, empieza a las nueve.
          meaning: Yes, it starts at nine.
        - target: No tenemos ese canal.
          meaning: We don’t have that channel.
    how-say-cheers-spanish:
      target: ¿Cómo se brinda en español?
      english: How do you say cheers in Spanish?
      responses:
        - target: Se dice salud.
          meaning: You say “salud”.
        - target: Salud, y mirando a los ojos.
          meaning: “Salud”, with eye contact.
    where-go-dancing:
      target: ¿Adónde se puede ir a bailar?
      english: Where can we go dancing?
      responses:
        - target: Hay una sala en esta calle.
          meaning: There’s a club on this street.
        - target: Aún es pronto; hasta la una no hay nadie.
          meaning: It’s early yet; nobody goes before one.
    smoking-allowed-terrace:
      target: ¿Se puede fumar en la terraza?
      english: Is smoking allowed on the terrace?
      responses:
        - target: Sí, le llevo un cenicero.
          meaning: Yes, I’ll bring you an ashtray.
        - target: No, tiene que apartarse de las mesas.
          meaning: No, you need to move away from the tables.
    live-music-today:
      answerInput: time
      target: ¿Hay música en directo hoy?
      english: Is there live music today?
      responses:
        - target: Sí, a partir de las once.
          meaning: Yes, from eleven.
        - target: Solo los jueves.
          meaning: Only on Thursdays.
    take-glass-outside:
      target: ¿Puedo sacar el vaso a la calle?
      english: Can I take my glass outside?
      responses:
        - target: Solo a las mesas de la terraza.
          meaning: Only to the terrace tables.
        - target: No, que nos multan.
          meaning: No, we’d be fined.
    how-late-open:
      answerInput: time
      target: ¿Hasta qué hora están abiertos?
      english: How late are you open?
      responses:
        - target: Hasta las dos.
          meaning: Until two.
        - target: La terraza se recoge a las doce.
          meaning: The terrace is cleared at midnight.
    make-toast:
      intent: make_toast
      target: ¡Salud!
      english: Cheers!
      responses:
        - target: ¡Salud, y buen viaje!
          meaning: Cheers, and have a good trip!
        - target: ¡Por nosotros!
          meaning: To us!
    ask-smoking-area:
      intent: ask_smoking_area
      target: ¿Dónde se puede fumar?
      english: Where can I smoke?
      responses:
        - target: Fuera, en la calle.
          meaning: Outside, in the street.
        - target: Lejos de la puerta, por favor.
          meaning: Away from the door, please.
  Problems:
    glass-dirty:
      target: Este vaso está sucio.
      english: This glass is dirty.
      responses:
        - target: Perdón, le pongo otro.
          meaning: Sorry, I’ll get you another.
        - target: Traiga, que se lo cambio.
          meaning: Hand it over, I’ll change it.
    someone-bothering-help:
      intent: report_harassment
      target: Me están molestando, ¿me ayuda?
      english: Someone is bothering me. Can you help?
      responses:
        - target: Quédese aquí conmigo.
          meaning: Stay here with me.
        - target: ¿Quién es? Aviso a seguridad.
          meaning: Who is it? I’ll call security.
    anyone-found-jacket:
      target: ¿Han encontrado una chaqueta?
      english: Has anyone found a jacket?
      responses:
        - target: ¿De qué color es?
          meaning: What colour is it?
          answers:
            - target: De color {colour}.
              english: It’s {colour}.
              slots: {colour: colour=black}
            - target: Le enseño una foto.
              english: I’ll show you a photo.
        - target: No, pregunte mañana.
          meaning: No, ask tomorrow.
    report-spiked-drink:
      intent: report_spiked_drink
      target: Creo que me han echado algo en la bebida.
      english: I think my drink has been spiked.
      responses:
        - target: No beba más; llamo al uno, uno, dos.
          meaning: Don’t drink any more; I’m calling 112.
        - target: ¿Ha venido con alguien?
          meaning: Did you come with anyone?
          answers:
            - target: Sí, avise a mis amigos.
              english: Yes, tell my friends.
            - target: No, quédese conmigo, por favor.
              english: No, please stay with me.
  Paying:
    pay-now-or-end:
      target: ¿Pago ahora o al final?
      english: Do I pay now or at the end?
      responses:
        - target: Al final, yo se lo apunto.
          meaning: At the end, I’ll keep a tab.
        - target: Ahora, si no le importa.
          meaning: Now, if you don’t mind.
    what-owe:
      answerInput: price
      target: ¿Qué le debo?
      english: What do I owe you?
      responses:
        - target: Siete con cincuenta.
          meaning: Seven euros fifty.
        - target: Nada, ya está pagado.
          meaning: Nothing, it’s been paid.
    round:
      intent: offer_round
      target: Esta ronda la pago yo.
      english: This round is on me.
      responses:
        - target: ¿Le cobro todo junto?
          meaning: Shall I charge it all together?
          answers:
            - target: Sí, todo junto.
              english: Yes, all together.
            - target: Solo la última ronda.
              english: Just the last round.
        - target: Su amigo se ha adelantado.
          meaning: Your friend beat you to it.
    here-change:
      speakerRole: staff
      target: Aquí tiene la vuelta.
      english: Here’s your change.
      responses:
        - target: Déjelo, para el bote.
          meaning: Leave it, for the tip jar.
        - target: Creo que faltan cinco euros.
          meaning: I think it’s five euros short.
