<p>
  “Lovely” and “I don’t like it” are equally unhelpful. Both tell the designer about your taste and nothing
  about the work. Useful critique compares what a design is meant to do with what it does, and leaves its
  maker knowing what to try next.
</p>
<h2>Know the goal and the stage</h2>
<p>
  Read what the designer has said about the audience, the setting and the stage of the work. A first sketch
  needs a view on its idea, and gains nothing from remarks on letter spacing. A file going to print tomorrow
  needs its errors caught. If this context is missing, make your first comment a question.
</p>
<h2>Observation, effect, suggestion</h2>
<ol>
  <li><strong>Observation:</strong> describe something anyone can see, and say where it is.</li>
  <li><strong>Effect:</strong> explain what it does to the reader, in terms of the goal.</li>
  <li><strong>Suggestion:</strong> offer an experiment, and leave the decision to the designer.</li>
</ol>
<img
  src="oud-poster-draft.jpg"
  alt="A draft poster with a large red oud and a very small date line"
  width="1200"
  height="900"
/>
<p>
  You could say that the text on this draft is weak, and its designer would not know which text or why.
  Compare: “The date is much smaller than the title, and I lost it when I stepped back. In the street, people
  may miss when the concert is. Try enlarging it to the width of the title.”
</p>
<p>
  Praise just as precisely. Saying that the circle and strings make the oud recognisable from a distance tells
  the designer what to protect while revising.
</p>
<h2>Separate errors from opinions</h2>
<p>
  Disconnected letters, a misplaced hamza and unreadable text are errors, so say so plainly. Preferring Kufi
  to Naskh is an opinion, so label it as one. Keep to the two or three points that matter most, because a long
  list makes a serious fault look like a detail. Discuss the work and leave the person out of it. Writing
  carries no tone of voice, and a joke in your dialect may sting in another country.
</p>
<h2>When the work is yours</h2>
<p>
  Ask something specific. “Any thoughts?” collects compliments, while “Which word do you read in this logo?”
  collects information. Resist defending the work: you will not be standing beside the poster to explain it.
  Look for repetition. If three people stumble at the same point there is a problem, even when all three of
  their solutions are wrong. Then return with the revision and say what you changed.
</p>
<p>
  Do not wait to become an expert before giving critique. An honest account of where your eye went first, and
  where it stalled, is something the designer cannot get alone.
</p>
<blockquote><p>Before you send a comment, ask what the designer could do with it tomorrow.</p></blockquote>
<h2>Exercise</h2>
<ol>
  <li>Find a post with no comments and study it for two minutes before writing.</li>
  <li>State its goal in one sentence, and name one successful decision and why it works.</li>
  <li>Write two observations, each with an effect and a suggestion.</li>
  <li>Delete every adjective that points to nothing visible, then post your critique.</li>
</ol>
