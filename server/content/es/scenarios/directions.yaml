note: >-
  Begin with “Perdone”. Listen for “derecha” (right), “izquierda” (left) and “todo recto” (straight on); a “manzana” is a block. Street
  signs may be in Catalan, Basque or Galician, and so differ from the Spanish name that you were given.
sections:
  Asking:
    ask-nearest-place:
      intent: ask_nearest_place
      target: ¿Dónde está {nearest}?
      english: Where is {nearest}?
      slots: {nearest: nearest_place}
      responses:
        - target: Al final de esta calle, a la derecha.
          meaning: At the end of this street, on the right.
        - target: Por aquí cerca no hay.
          meaning: There isn’t one near here.
    ask-way-to-place:
      intent: ask_way_to_place
      target: ¿Cómo se va {place}?
      english: How do I get {place}?
      slots: {place: to_place}
      responses:
        - target: Siga recto y coja la segunda a la izquierda.
          meaning: Go straight on and take the second left.
        - target: ¿Va andando o en coche?
          meaning: Are you walking or driving?
          answers:
            - target: Andando.
              english: Walking.
            - target: En coche.
              english: Driving.
        - target: Lo siento, no soy de aquí.
          meaning: Sorry, I’m not from here.
    ask-way-to-address:
      intent: ask_way_to_address
      target: Estoy buscando {address}.
      english: I’m looking for {address}.
      slots: {address: address}
      responses:
        - target: Es la calle paralela a esta.
          meaning: It’s the street parallel to this one.
        - target: No me suena; pregunte en ese bar.
          meaning: It doesn’t ring a bell; ask in that bar.
    state-lost:
      intent: state_lost
      target: Me he perdido.
      english: I’m lost.
      responses:
        - target: ¿Adónde quiere ir?
          meaning: Where do you want to go?
          answers:
            - target: '{place}.'
              english: '{place}.'
              slots: {place: to_place=town_centre}
            - target: A {address}.
              english: To {address}.
              slots: {address: address}
        - target: No se preocupe, yo le indico.
          meaning: Don’t worry, I’ll direct you.
    looking-for-something:
      speakerRole: staff
      target: ¿Busca algo?
      english: Are you looking for something?
      responses:
        - target: Sí, {nearest}.
          meaning: Yes, {nearest}.
          slots: {nearest: nearest_place=cash_machine}
        - target: No, gracias, solo estoy paseando.
          meaning: No, thanks, I’m just out for a walk.
    ask-show-on-map:
      intent: ask_show_on_map
      target: ¿Me lo indica en el mapa?
      english: Can you show me on the map?
      responses:
        - target: Estamos aquí y tiene que ir hasta aquí.
          meaning: We’re here and you need to get to here.
        - target: Sin gafas no lo veo.
          meaning: I can’t see it without my glasses.
    ask-street-name:
      intent: ask_street_name
      target: ¿Qué calle es esta?
      english: What street is this?
      responses:
        - target: La calle Mayor.
          meaning: Calle Mayor.
        - target: Lo pone en la placa de la esquina.
          meaning: It’s on the sign at the corner.
    ask-entrance:
      intent: ask_entrance
      target: ¿Dónde está la entrada?
      english: Where’s the entrance?
      responses:
        - target: A la vuelta de la esquina.
          meaning: Round the corner.
        - target: Al otro lado del edificio.
          meaning: On the other side of the building.
    ask-exit:
      intent: ask_exit
      target: ¿Dónde está la salida?
      english: Where’s the exit?
      responses:
        - target: Al fondo, a la izquierda.
          meaning: At the end, on the left.
        - target: Subiendo esas escaleras.
          meaning: Up those stairs.
    ask-where-embassy:
      intent: ask_where_embassy
      target: ¿Dónde está la embajada o el consulado de mi país?
      english: Where is my country’s embassy or consulate?
      responses:
        - target: Le busco la dirección.
          meaning: I’ll look up the address for you.
        - target: No lo sé, pregunte en la oficina de turismo.
          meaning: I don’t know; ask at the tourist office.
  How far:
    ask-is-far:
      intent: ask_is_far
      target: ¿Está lejos?
      english: Is it far?
      responses:
        - target: No, aquí al lado.
          meaning: No, it’s very close.
        - target: Sí, hay un buen trecho.
          meaning: Yes, it’s a fair way.
    ask-walkable:
      intent: ask_walkable
      target: ¿Se puede llegar a pie?
      english: Can I walk there?
      responses:
        - target: Sí, es un paseo.
          meaning: Yes, it’s an easy stroll.
        - target: Mejor vaya en autobús.
          meaning: You’d better go by bus.
    ask-walking-minutes:
      intent: ask_walking_minutes
      target: ¿Cuántos minutos son andando?
      english: How many minutes on foot?
      responses:
        - target: Unos diez.
          meaning: About ten.
        - target: Treinta, a buen paso.
          meaning: Thirty, at a brisk pace.
    ask-uphill:
      target: ¿Hay mucha cuesta?
      english: Is it very steep?
      responses:
        - target: Sí, es todo subida.
          meaning: Yes, it’s uphill all the way.
        - target: No, es llano.
          meaning: No, it’s flat.
    ask-way-without-steps:
      intent: ask_way_without_steps
      target: ¿Hay algún camino sin escaleras?
      english: Is there a way without steps?
      responses:
        - target: Sí, dando un rodeo por la avenida.
          meaning: Yes, the long way round by the avenue.
        - target: Que yo sepa, no.
          meaning: Not that I know of.
  Checking the way:
    cross-the-square:
      speakerRole: staff
      target: Cruce la plaza y siga hasta el semáforo.
      english: Cross the square and carry on to the traffic lights.
      responses:
        - target: ¿Y después?
          meaning: And then?
        - target: Entendido, gracias.
          meaning: Got it, thanks.
    you-have-passed-it:
      speakerRole: staff
      target: Se ha pasado; tiene que volver atrás.
      english: You’ve gone past it; you need to go back.
      responses:
        - target: ¿Mucho?
          meaning: Far?
        - target: Vale, doy la vuelta.
          meaning: OK, I’ll turn round.
    confirm-direction:
      intent: confirm_direction
      target: ¿Voy bien por aquí?
      english: Is this the right way?
      responses:
        - target: Sí, va bien.
          meaning: Yes, you’re on the right track.
        - target: No, es en sentido contrario.
          meaning: No, it’s the opposite way.
    confirm-left:
      intent: confirm_left
      target: ¿Giro a la izquierda?
      english: Do I turn left?
      responses:
        - target: Sí, en la próxima esquina.
          meaning: Yes, at the next corner.
        - target: No, a la derecha.
          meaning: No, right.
    confirm-right:
      intent: confirm_right
      target: ¿Giro a la derecha?
      english: Do I turn right?
      responses:
        - target: Sí, pasada la iglesia.
          meaning: Yes, after the church.
        - target: No, a la izquierda.
          meaning: No, left.
    confirm-straight:
      intent: confirm_straight
      target: ¿Todo recto?
      english: Straight on?
      responses:
        - target: Sí, no tiene pérdida.
          meaning: Yes, you can’t miss it.
        - target: Solo hasta la rotonda.
          meaning: Only as far as the roundabout.
    ask-point-way:
      intent: ask_point_way
      target: ¿Me señala hacia dónde es?
      english: Could you point the way?
      responses:
        - target: Por allí, hacia la torre.
          meaning: That way, towards the tower.
        - target: Justo detrás de usted.
          meaning: Right behind you.
    ask-guide-there:
      intent: ask_guide_there
      target: ¿Podría acompañarme hasta allí?
      english: Could you guide me there?
      responses:
        - target: Sí, me pilla de camino.
          meaning: Yes, it’s on my way.
        - target: No puedo, voy con prisa.
          meaning: I can’t, I’m in a hurry.
