<p>
  You send a file with “let me know what you think”. The client opens it between meetings, forwards it to the
  family and returns with five conflicting opinions. You asked about taste, and got an answer. A good
  presentation asks a different question: does this solve the problem we agreed on?
</p>
<h2>Begin with the agreement</h2>
<p>
  Restate the goal, audience and measure of success in the client’s own words, and check that they still hold.
  Say which decision you need today: a choice of direction, or final approval. Then follow this order:
</p>
<ol>
  <li>The most important thing you learnt, on one slide.</li>
  <li>The idea, in a sentence that the client can repeat to a partner.</li>
  <li>The design alone, with enough silence to look at it.</li>
  <li>The design in the settings where it will live.</li>
  <li>Your recommendation, the next step and its date.</li>
</ol>
<p>
  Do not show every attempt to prove that you worked hard. Show up to three directions, each of which you
  would be glad to finish. The weak option that makes up the numbers may be the one chosen.
</p>
<h2>Tie each decision to a result</h2>
<img
  src="coffee-packaging.jpg"
  alt="Three coffee bags with one layout in different colours"
  width="1200"
  height="900"
/>
<p>
  You could say, “We used green, ivory and red”, which the client can already see. Or you could say, “The name
  stays put so that the roastery is recognised on the shelf, and the whole bag changes colour so that
  customers find their roast without reading.” Now there is a reason to discuss. Never invent symbolism
  afterwards; an honest practical reason is stronger.
</p>
<p>Show real conditions. If the product will stand on a crowded shelf, put it among its competitors.</p>
<h2>Presenting in two languages</h2>
<p>
  When the audience is Arabic-speaking, show the Arabic first, with real, proofread copy. One spelling mistake
  can take the room’s attention from the idea. If a decision-maker does not read Arabic, explain what they
  cannot see: where reading begins, what this style of lettering suggests, and why the two names differ in
  height.
</p>
<h2>When objections come</h2>
<p>
  “Make the logo bigger” is a proposed cure for an unspoken worry. Ask what the client fears will happen.
  Perhaps people will not know whose advertisement it is, and that has many solutions. Avoid hurried edits in
  the meeting. Take notes, and write the same day to confirm what was approved, what will change and when.
</p>
<p>
  If a requested change would harm the goal, say so calmly and propose a small test, such as showing both
  versions to some customers. Be ready for the client to be right.
</p>
<blockquote>
  <p>Explain what the design does for people. The client can see what it looks like.</p>
</blockquote>
<h2>Exercise</h2>
<ol>
  <li>Build a five-slide presentation of a finished project, in the order above.</li>
  <li>Write three decisions in the form “We did this so that people can do that”.</li>
  <li>Present for three minutes to someone who is not a designer, and ask them to repeat the idea.</li>
  <li>
    Compare their sentence with yours, revise the slide that caused the difference, and post the result.
  </li>
</ol>
