note: >-
  Book ahead, arrive on time and give your name at reception, as most bodegas show visitors round only in groups. Cellars are cool, so bring
  a layer. Spitting is perfectly polite, and there is no obligation to buy.
sections:
  Arriving:
    booked-tour-tasting:
      isKeyPhrase: true
      isWidgetEligible: true
      target: Tenemos reservada una visita con cata.
      english: We’ve booked a tour and tasting.
      responses:
        - target: Empezamos en cinco minutos.
          meaning: We start in five minutes.
        - target: ¿En español o en inglés?
          meaning: In Spanish or in English?
          answers:
            - target: En inglés.
              english: In English.
            - target: En español.
              english: In Spanish.
    taste-without-taking-tour:
      isKeyPhrase: true
      isWidgetEligible: true
      target: ¿Se puede catar sin hacer la visita?
      english: Can we taste without taking the tour?
      responses:
        - target: Sí, por copas en la tienda.
          meaning: Yes, by the glass in the shop.
        - target: No, solo con la visita.
          meaning: No, only with the tour.
    how-many-wines-taste:
      isKeyPhrase: true
      answerInput: number
      target: ¿Cuántos vinos se prueban?
      english: How many wines do we taste?
      responses:
        - target: Tres, con un aperitivo.
          meaning: Three, with a snack.
        - target: Dos, o cinco en la cata especial.
          meaning: Two, or five in the special tasting.
    anyone-drive:
      speakerRole: staff
      target: ¿Alguien tiene que conducir?
      english: Does anyone have to drive?
      responses:
        - target: Yo, ¿tienen mosto?
          meaning: I do. Do you have grape juice?
        - target: No, volvemos en taxi.
          meaning: No, we’re going back by taxi.
    children-come-into-winery:
      target: ¿Pueden venir los niños a la bodega?
      english: Can children come into the winery?
      responses:
        - target: Sí, pero no catan.
          meaning: Yes, but they don’t taste.
        - target: Es solo para adultos.
          meaning: It’s adults only.
  The tour:
    which-grapes-grow:
      isWidgetEligible: true
      target: ¿Qué uvas cultivan?
      english: Which grapes do you grow?
      responses:
        - target: Sobre todo tempranillo.
          meaning: Mostly Tempranillo.
        - target: Garnacha y algo de blanca.
          meaning: Garnacha and some white.
    when-harvest:
      target: ¿Cuándo es la vendimia?
      english: When is the harvest?
      responses:
        - target: A finales de septiembre.
          meaning: In late September.
        - target: Cada año se adelanta más.
          meaning: It gets earlier every year.
    how-old-vines:
      answerInput: number
      target: ¿Qué edad tienen las cepas?
      english: How old are the vines?
      responses:
        - target: Unos cuarenta años.
          meaning: About forty years.
        - target: Algunas pasan de cien.
          meaning: Some are over a hundred.
    how-long-spend-barrel:
      answerInput: number
      target: ¿Cuánto tiempo pasa en barrica?
      english: How long does it spend in the barrel?
      responses:
        - target: Un año, en roble americano.
          meaning: A year, in American oak.
        - target: Este no pasa por barrica.
          meaning: This one is unoaked.
    what-difference-between-crianza:
      target: ¿Qué diferencia hay entre crianza y reserva?
      english: What’s the difference between crianza and reserva?
      responses:
        - target: El reserva envejece más tiempo.
          meaning: The reserva is aged for longer.
        - target: Pruebe los dos y lo verá.
          meaning: Try both and you’ll see.
    vineyard-organic:
      target: ¿El viñedo es ecológico?
      english: Is the vineyard organic?
      responses:
        - target: Sí, está certificado.
          meaning: Yes, it’s certified.
        - target: Solo una parte.
          meaning: Only part of it.
  Tasting:
    what-think:
      speakerRole: staff
      target: ¿Qué le parece este?
      english: What do you think of this one?
      responses:
        - target: Me encanta, es muy suave.
          meaning: I love it, it’s very smooth.
        - target: Un poco fuerte para mí.
          meaning: A bit strong for me.
    prefer-them-dry-or:
      speakerRole: staff
      target: ¿Los prefiere secos o dulces?
      english: Do you prefer them dry or sweet?
      responses:
        - target: Bien secos.
          meaning: Really dry.
        - target: Más bien afrutados.
          meaning: On the fruity side.
    just-drop:
      target: Póngame solo un dedo.
      english: Just a drop for me.
      responses:
        - target: ¿Así?
          meaning: Like that?
          answers:
            - target: Sí, perfecto.
              english: Yes, perfect.
            - target: Un poco menos.
              english: A little less.
        - target: Lo justo para probarlo.
          meaning: Just enough to taste.
    where-spit:
      target: ¿Dónde puedo escupir?
      english: Where can I spit?
      responses:
        - target: En esta cubeta.
          meaning: In this bucket.
        - target: Le traigo un vaso.
          meaning: I’ll bring you a cup.
    which-vintage:
      target: ¿De qué añada es?
      english: Which vintage is it?
      responses:
        - target: De la del año pasado.
          meaning: Last year’s.
        - target: Es una mezcla de varias.
          meaning: It’s a blend of several.
    what-food-go:
      target: ¿Con qué comida va bien?
      english: What food does it go with?
      responses:
        - target: Con cordero o queso curado.
          meaning: With lamb or mature cheese.
        - target: Con pescado, y bien frío.
          meaning: With fish, well chilled.
    wine-suitable-vegans:
      dietaryRestriction: vegan
      target: ¿Este vino es apto para veganos?
      english: Is this wine suitable for vegans?
      responses:
        - target: Es vegano, no usamos nada animal.
          meaning: It’s vegan, we use no animal products.
          suitability: unknown
        - target: Se clarifica con clara de huevo.
          meaning: It’s fined with egg white.
          suitability: unsuitable
        - target: No lo sé, se lo pregunto a la enóloga.
          meaning: I don’t know, I’ll ask the winemaker.
          suitability: unknown
  Buying:
    take-two-bottles-second:
      isKeyPhrase: true
      target: Me llevo {bottles} del segundo.
      english: I’ll take {bottles} of the second one.
      slots: {bottles: bottle_count}
      responses:
        - target: Con una más le hago descuento.
          meaning: With one more I’ll give you a discount.
        - target: ¿Se lo embalo para el avión?
          meaning: Shall I pack it for the plane?
          answers:
            - target: Sí, por favor.
              english: Yes, please.
            - target: No, gracias.
              english: No, thank you.
    how-many-years-keep:
      answerInput: number
      target: ¿Cuántos años se puede guardar?
      english: How many years will it keep?
      responses:
        - target: Diez o más, tumbado.
          meaning: Ten or more, on its side.
        - target: Es para beberlo este año.
          meaning: It’s for drinking this year.
    ship-abroad:
      isKeyPhrase: true
      target: ¿Hacen envíos al extranjero?
      english: Do you ship abroad?
      responses:
        - target: Solo dentro de la Unión Europea.
          meaning: Only within the EU.
        - target: Le doy el contacto del importador.
          meaning: I’ll give you the importer’s details.
